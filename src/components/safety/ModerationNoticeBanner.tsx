import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import {
  lastViewedNoticeEntry,
  useLatestModerationNotice,
} from '@/hooks/safety/moderationNoticeQueries';
import { useLocalValue } from '@/hooks/storage/useLocalValue';

/** Stays on every screen until the author has viewed what a moderator hid. */
export default function ModerationNoticeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const notice = useLatestModerationNotice();
  const [lastViewedAt] = useLocalValue(lastViewedNoticeEntry);
  if (!notice || notice.createdAt <= lastViewedAt) return null;

  const action = {
    label: t('safety.notices.view'),
    onPress: () => router.navigate('/hidden-content'),
  };
  return (
    <Banner
      tone="warning"
      icon="hide"
      title={t(`safety.notices.hidden.${notice.targetType}`)}
      action={action}
    />
  );
}
