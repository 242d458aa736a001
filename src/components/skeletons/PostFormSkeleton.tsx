import { Fragment, type ReactElement } from 'react';
import { radii } from '@/theme/radii';
import SkeletonBlock from './SkeletonBlock';
import SkeletonGroup from './SkeletonGroup';

/** Title, details, photos and price. */
const FIELD_HEIGHTS = [48, 114, 76, 48];

export default function PostFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={36} radius={radii.capsule} />
      <SkeletonBlock width="60%" height={36} radius={radii.capsule} />
      {FIELD_HEIGHTS.map((height, index) => (
        <Fragment key={index}>
          <SkeletonBlock width="20%" height={14} />
          <SkeletonBlock height={height} radius={radii.field} />
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}
