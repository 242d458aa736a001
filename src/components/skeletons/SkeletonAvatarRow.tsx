import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import SkeletonBlock from './SkeletonBlock';

/** An avatar beside two lines of text, for use inside a SkeletonGroup. */
export default function SkeletonAvatarRow(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={44} height={44} radius={radii.capsule} />
      <View style={styles.lines}>
        <SkeletonBlock width="45%" height={14} />
        <SkeletonBlock width="70%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
