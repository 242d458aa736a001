import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '@/theme/spacing';
import SkeletonBlock from './SkeletonBlock';
import SkeletonGroup from './SkeletonGroup';

const BUBBLES = [
  { alignItems: 'flex-end', width: '72%', height: 66 },
  { alignItems: 'flex-start', width: '58%', height: 44 },
  { alignItems: 'flex-start', width: '76%', height: 66 },
  { alignItems: 'flex-end', width: '44%', height: 44 },
  { alignItems: 'flex-start', width: '64%', height: 44 },
] as const;

export default function MessagesSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap={spacing.sm}>
      {BUBBLES.map(({ alignItems, width, height }, index) => (
        <View key={index} style={{ alignItems }}>
          <SkeletonBlock width={width} height={height} radius={22} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
