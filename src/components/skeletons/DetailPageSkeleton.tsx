import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import SkeletonAvatarRow from './SkeletonAvatarRow';
import SkeletonBlock from './SkeletonBlock';
import SkeletonGroup from './SkeletonGroup';

type Props = {
  /** The first shape: a post's photo or a profile's avatar. */
  leadingShape?: 'photo' | 'avatar';
};

export default function DetailPageSkeleton({ leadingShape = 'photo' }: Props): ReactElement {
  return (
    <SkeletonGroup gap={spacing.lg}>
      {leadingShape === 'photo' ? (
        <SkeletonBlock height={200} radius={radii.card} />
      ) : (
        <SkeletonBlock width={88} height={88} radius={radii.capsule} />
      )}
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="85%" height={14} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} radius={radii.capsule} />
      <SkeletonAvatarRow />
      <SkeletonAvatarRow />
    </SkeletonGroup>
  );
}
