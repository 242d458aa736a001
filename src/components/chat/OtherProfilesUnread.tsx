import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { Profile } from '@domain/profile';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppText from '@/components/ui/AppText';
import AvatarRow from '@/components/ui/AvatarRow';
import Card from '@/components/ui/Card';
import SectionLabel from '@/components/ui/SectionLabel';
import { useOtherProfilesWithUnread, useUnreadCounts } from '@/hooks/chat/useUnreadCounts';
import { useSwitchProfile } from '@/hooks/session/useSwitchProfile';
import { spacing } from '@/theme/spacing';

/** The account's other profiles that have unread messages, which the list and its badge omit. */
export default function OtherProfilesUnread(): ReactElement | null {
  const { t } = useTranslation();
  const unreadCounts = useUnreadCounts();
  const switchProfile = useSwitchProfile();
  const profiles = useOtherProfilesWithUnread();
  if (profiles.length === 0) return null;

  function activateProfile({ id, name }: Profile): void {
    switchProfile(id);
    // A toast would cover the newest message of the chat that is opened next.
    AccessibilityInfo.announceForAccessibility(t('profiles.switcher.switched', { name }));
  }

  function renderRow(profile: Profile): ReactElement {
    const unreadText = t('profiles.switcher.unread', { count: unreadCounts[profile.id] ?? 0 });
    const actionText = t('chat.otherProfiles.switchTo', { name: profile.name });
    return (
      <AvatarRow
        key={profile.id}
        profile={profile}
        subtitle={unreadText}
        accessibilityLabel={joinAccessibilityLabel(actionText, unreadText)}
        onPress={() => activateProfile(profile)}
        trailing={
          <AppText variant="subheadBold" color="primary">
            {t('chat.otherProfiles.switch')}
          </AppText>
        }
      />
    );
  }

  return (
    <Card style={styles.card}>
      <SectionLabel label={t('chat.otherProfiles.title')} />
      {profiles.map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
