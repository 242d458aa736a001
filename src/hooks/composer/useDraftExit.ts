import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { deleteDraft } from '@/services/drafts/draftMedia';
import { findDraft } from '@/services/drafts/draftStorage';
import { isDraftBlank, type PostDraft } from '@/services/drafts/postDraft';

/** Leaves the composer for the published post. Leaving earlier keeps the draft, unless it is blank. */
export function useDraftExit({ id, postId, editedPost }: PostDraft, isPublished: boolean): void {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();

  useFocusEffect(() => {
    if (!isPublished) return;
    // An edit usually starts from the post's screen, which must not be in the stack twice.
    if (editedPost) router.dismissTo(`/post/${postId}`);
    else router.replace(`/post/${postId}`);
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const draft = findDraft(services.localStore, id);
        if (!draft || draft.isUnsent) return;
        if (isDraftBlank(draft)) deleteDraft(services, id);
        else showToast(t('composer.draftKept'));
      }),
    [navigation, services, id, t],
  );
}
