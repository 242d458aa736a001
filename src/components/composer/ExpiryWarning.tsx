import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateExpiry, findDurationCovering } from '@domain/postDuration';
import Banner from '@/components/ui/Banner';
import type { PostFormControl } from '@/hooks/composer/useDraftForm';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/i18n/useFormatters';
import type { PostDraft } from '@/services/drafts/postDraft';

type Props = { control: PostFormControl; editedPost: PostDraft['editedPost'] };

/** Says that the post would expire before its event, and offers a duration that lasts until then. */
export default function ExpiryWarning({ control, editedPost }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const now = useCurrentTime();
  const eventAt = useWatch({ control, name: 'eventAt' });
  const { value: durationDays, onChange } = useController({ control, name: 'durationDays' }).field;
  const expiresAt = editedPost?.expiresAt ?? calculateExpiry(durationDays, now);
  if (eventAt === null || eventAt <= Math.max(expiresAt, now)) return null;

  const date = formatLocalDate(expiresAt);
  // Only Renew extends a published post.
  const longerDuration = editedPost ? undefined : findDurationCovering(eventAt, now);
  if (longerDuration === undefined) {
    return <Banner tone="warning" message={t('composer.eventDate.needsRenewal', { date })} />;
  }
  const action = {
    label: t('composer.eventDate.extend', { days: longerDuration }),
    onPress: () => onChange(longerDuration),
  };
  return (
    <Banner
      tone="warning"
      message={t('composer.eventDate.expiresEarlier', { date })}
      action={action}
    />
  );
}
