import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import SkeletonBlock from './SkeletonBlock';
import SkeletonGroup from './SkeletonGroup';

const FIELD_HEIGHTS = [48, 48, 48, 180];

export default function ProfileFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap={spacing.xl}>
      <SkeletonBlock width={88} height={88} radius={radii.capsule} />
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" height={12} />
          <SkeletonBlock height={height} radius={radii.field} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
