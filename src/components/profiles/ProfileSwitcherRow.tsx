import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@domain/profile';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AvatarRow from '@/components/ui/AvatarRow';
import CountBadge from '@/components/ui/CountBadge';

type Props = { profile: Profile; isActive: boolean; unreadCount: number; onPress: () => void };

export default function ProfileSwitcherRow({
  profile,
  isActive,
  unreadCount,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const typeLabel = t(`catalog.profileType.${profile.type}`);
  const unreadLabel =
    unreadCount > 0 ? t('profiles.switcher.unread', { count: unreadCount }) : null;
  return (
    <AvatarRow
      role="radio"
      aria-checked={isActive}
      accessibilityLabel={joinAccessibilityLabel(profile.name, typeLabel, unreadLabel)}
      profile={profile}
      subtitle={`@${profile.handle} · ${typeLabel}`}
      onPress={onPress}
      trailing={
        <>
          <CountBadge count={unreadCount} />
          {isActive && <AppIcon name="checkCircle" size={26} color="primary" />}
        </>
      }
    />
  );
}
