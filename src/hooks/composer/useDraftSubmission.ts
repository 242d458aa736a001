import { useNavigation } from 'expo-router';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getErrorCode } from '@domain/errors';
import type { PostFormValues } from '@domain/postSchema';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useErrorMessage } from '@/i18n/errorMessages';
import { saveDraft } from '@/services/drafts/draftStorage';
import type { PostDraft } from '@/services/drafts/postDraft';
import { EVENT_DATE_IN_PAST_ERROR } from './useDraftForm';
import { useDraftPublication } from './useDraftPublication';

export type ComposerSection = 'text' | 'photos' | 'eventDate' | 'price' | 'videos';

/** The fields that can be invalid, from the top of the form down. */
const FIELD_SECTIONS: { field: keyof PostFormValues; section: ComposerSection }[] = [
  { field: 'title', section: 'text' },
  { field: 'body', section: 'text' },
  { field: 'eventAt', section: 'eventDate' },
  { field: 'price', section: 'price' },
  { field: 'discountPct', section: 'price' },
  { field: 'youtubeLinks', section: 'videos' },
];

/** Returns the action of the Publish button: it validates, publishes and shows what was refused. */
export function useDraftSubmission(
  initialDraft: PostDraft,
  form: UseFormReturn<PostFormValues>,
  scrollToSection: (section: ComposerSection) => void,
): () => void {
  const { localStore } = useServices();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { publish } = useDraftPublication(initialDraft.id);

  /** The server would refuse the same values again, so the draft offers no Retry. */
  function requestCorrection(section: ComposerSection): void {
    saveDraft(localStore, initialDraft, { isUnsent: false });
    scrollToSection(section);
  }

  function handlePublishError(error: unknown): void {
    const code = getErrorCode(error);
    if (!navigation.isFocused()) {
      showToast(getErrorMessage(error));
    } else if (code === 'BLOCKED_TERM') {
      requestCorrection('text');
    } else if (code === 'EVENT_DATE_IN_PAST') {
      form.setError('eventAt', EVENT_DATE_IN_PAST_ERROR);
      requestCorrection('eventDate');
    }
  }

  function publishValues(values: PostFormValues): void {
    const draft = saveDraft(localStore, initialDraft, { values, isUnsent: true });
    if (draft.photos.some(({ status }) => status !== 'done')) scrollToSection('photos');
    publish(draft, handlePublishError);
  }

  function scrollToFirstError(errors: FieldErrors<PostFormValues>): void {
    const firstInvalid = FIELD_SECTIONS.find(({ field }) => errors[field]);
    if (firstInvalid) scrollToSection(firstInvalid.section);
  }

  return () => {
    Keyboard.dismiss();
    void form.handleSubmit(publishValues, scrollToFirstError)();
  };
}
