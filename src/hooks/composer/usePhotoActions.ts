import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { MenuAction } from '@/components/ui/ActionMenuSheet';
import { useServices } from '@/contexts/ServicesContext';
import { removeDraftPhoto } from '@/services/drafts/draftMedia';
import { saveDraft, updateDraftPhotos } from '@/services/drafts/draftStorage';
import type { DraftPhoto, PostDraft } from '@/services/drafts/postDraft';
import { playSelectionHaptic } from '@/utils/haptics';

/** Returns a function that lists the moves that apply to one of `photos`, and its removal. */
export function usePhotoActions(
  initialDraft: PostDraft,
  photos: DraftPhoto[],
): (photo: DraftPhoto) => MenuAction[] {
  const { t } = useTranslation();
  const services = useServices();

  function movePhoto(photo: DraftPhoto, targetIndex: number): void {
    const draft = saveDraft(services.localStore, initialDraft);
    updateDraftPhotos(services.localStore, draft.id, (currentPhotos) =>
      currentPhotos.filter(({ id }) => id !== photo.id).toSpliced(targetIndex, 0, photo),
    );
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(
      t('composer.photos.moved', { position: targetIndex + 1 }),
    );
  }

  function removePhoto(photo: DraftPhoto): void {
    const draft = saveDraft(services.localStore, initialDraft);
    removeDraftPhoto(services, draft, photo);
  }

  return (photo) => {
    const index = photos.indexOf(photo);
    const moves = [
      { label: t('composer.photos.makeCover'), icon: 'star', targetIndex: 0 },
      { label: t('composer.photos.moveEarlier'), icon: 'back', targetIndex: index - 1 },
      { label: t('composer.photos.moveLater'), icon: 'chevronRight', targetIndex: index + 1 },
    ] as const;
    const moveActions = moves
      .filter(({ targetIndex }) => targetIndex !== index && photos[targetIndex] !== undefined)
      .map(({ targetIndex, ...move }) => ({
        ...move,
        onPress: () => movePhoto(photo, targetIndex),
      }));
    return [
      ...moveActions,
      {
        label: t('composer.photos.remove'),
        icon: 'delete',
        isDestructive: true,
        onPress: () => removePhoto(photo),
      },
    ];
  };
}
