import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useDraftProperty } from '@/hooks/composer/useDraftProperty';
import { useDraftPublication } from '@/hooks/composer/useDraftPublication';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { useErrorMessage } from '@/i18n/errorMessages';
import { getDraftKind, type PostDraft } from '@/services/drafts/postDraft';

type Props = { draft: PostDraft; authorName: string; isDisabled: boolean; onSubmit: () => void };

export default function PublishFooter({
  draft,
  authorName,
  isDisabled,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const canWrite = useCanWrite();
  const photos = useDraftProperty(draft.id, 'photos') ?? draft.photos;
  const isUnsent = useDraftProperty(draft.id, 'isUnsent');
  const { isPublishing, isPublished, error } = useDraftPublication(draft.id);
  const kind = getDraftKind(draft);
  const isBusy = isPublishing || isPublished;
  const hasFailed = isUnsent && !isBusy;

  function getButtonLabel(): string {
    if (hasFailed) return t('common.retry');
    if (!isBusy) return t(`composer.${kind}.submit`, { name: authorName });
    const uploadedCount = photos.filter(({ status }) => status === 'done').length;
    if (uploadedCount === photos.length) return t(`composer.${kind}.sending`);
    return t('composer.photos.progress', { position: uploadedCount + 1, total: photos.length });
  }

  return (
    <>
      {hasFailed && (
        <Banner
          tone="error"
          title={t(`composer.${kind}.unsent`)}
          message={error ? getErrorMessage(error) : t('composer.interrupted')}
        />
      )}
      <Button
        label={getButtonLabel()}
        icon={hasFailed ? 'refresh' : undefined}
        isLoading={isBusy}
        isDisabled={isDisabled || !canWrite}
        onPress={onSubmit}
      />
    </>
  );
}
