import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AlertPermissionBanner from '@/components/notifications/AlertPermissionBanner';
import NotificationPrefsSections from '@/components/notifications/NotificationPrefsSections';
import SkeletonBlock from '@/components/skeletons/SkeletonBlock';
import SkeletonGroup from '@/components/skeletons/SkeletonGroup';
import ErrorView from '@/components/ui/ErrorView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useNotificationPrefs } from '@/hooks/notifications/useNotificationPrefs';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useActiveProfile();
  const { data: prefs, isLoading, retry, savePrefs } = useNotificationPrefs();
  return (
    <ScrollScreen
      title={t('notifications.settings.title')}
      subtitle={t('notifications.forProfile', { name })}
      gap={spacing.xl}
    >
      <AlertPermissionBanner />
      {prefs && <NotificationPrefsSections prefs={prefs} onChange={savePrefs} />}
      {isLoading && (
        <SkeletonGroup gap={spacing.xl}>
          <SkeletonBlock height={140} radius={radii.card} />
          <SkeletonBlock height={320} radius={radii.card} />
        </SkeletonGroup>
      )}
      {!prefs && !isLoading && <ErrorView onRetry={retry} />}
    </ScrollScreen>
  );
}
