import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import SkeletonBlock from './SkeletonBlock';
import SkeletonGroup from './SkeletonGroup';

const ROW_COUNT = 5;

export default function TimelineSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap={0}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={2} height={80} radius={0} />
          <View style={styles.text}>
            <SkeletonBlock width="35%" height={10} />
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock width="55%" height={12} />
          </View>
          <SkeletonBlock width={56} height={56} radius={radii.field} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, paddingLeft: spacing.xs },
  text: { flex: 1, gap: spacing.sm },
});
