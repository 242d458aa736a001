import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '@domain/errors';
import { MAX_POST_PHOTOS } from '@domain/limits';
import { useServices } from '@/contexts/ServicesContext';
import { useErrorMessage } from '@/i18n/errorMessages';
import { addDraftPhoto } from '@/services/drafts/draftMedia';
import { saveDraft } from '@/services/drafts/draftStorage';
import type { PostDraft } from '@/services/drafts/postDraft';

export type PhotoAddition = {
  addPhotos: () => void;
  /** From the opening of the picker until the last photo is in the draft. */
  isAdding: boolean;
  /** The chosen photos that are not compressed yet. */
  pendingCount: number;
  /** Why photos of the last selection were left out. */
  notices: string[];
  clearNotices: () => void;
};

export function useAddPhotos(initialDraft: PostDraft): PhotoAddition {
  const { t } = useTranslation();
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const [pendingCount, setPendingCount] = useState(0);
  const [notices, setNotices] = useState<string[]>([]);

  function addNotice(notice: string): void {
    setNotices((current) => (current.includes(notice) ? current : [...current, notice]));
  }

  /** A refused photo does not stop the others. */
  function handlePhotoError(error: unknown): void {
    if (!(error instanceof AppError)) throw error;
    addNotice(getErrorMessage(error));
  }

  async function importPhotos(pickedUris: string[]): Promise<void> {
    const draft = saveDraft(services.localStore, initialDraft);
    const acceptedUris = pickedUris.slice(0, MAX_POST_PHOTOS - draft.photos.length);
    const refusedCount = pickedUris.length - acceptedUris.length;
    if (refusedCount > 0) {
      addNotice(t('composer.photos.limit', { count: refusedCount, maxCount: MAX_POST_PHOTOS }));
    }
    // One at a time, so that only one decoded photo is in memory.
    for (const [index, uri] of acceptedUris.entries()) {
      setPendingCount(acceptedUris.length - index);
      await addDraftPhoto(services, draft.id, uri).catch(handlePhotoError);
    }
  }

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const pickedUris = await services.photos.pickPhotos();
      if (pickedUris.length === 0) return;
      setNotices([]);
      await importPhotos(pickedUris).finally(() => {
        setPendingCount(0);
        for (const uri of pickedUris) services.photos.removeTemporaryFile(uri);
      });
    },
  });

  return {
    addPhotos: () => mutate(),
    isAdding: isPending,
    pendingCount,
    notices,
    clearNotices: () => setNotices([]),
  };
}
