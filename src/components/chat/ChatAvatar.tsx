import type { ReactElement } from 'react';
import type { ProfileSummary } from '@domain/profile';
import SkeletonBlock from '@/components/skeletons/SkeletonBlock';
import Avatar, { AVATAR_SIZES } from '@/components/ui/Avatar';
import { radii } from '@/theme/radii';

type Props = { profile: ProfileSummary | null | undefined; size: keyof typeof AVATAR_SIZES };

/** A blank circle until the profile has loaded, since messages do not wait for it. */
export default function ChatAvatar({ profile, size }: Props): ReactElement {
  if (profile !== undefined) return <Avatar profile={profile} size={size} />;
  const { diameter } = AVATAR_SIZES[size];
  return <SkeletonBlock width={diameter} height={diameter} radius={radii.capsule} />;
}
