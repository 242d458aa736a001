import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type Control, type Resolver, type UseFormReturn } from 'react-hook-form';
import { hasEventDate, isEventDateAllowed } from '@domain/post';
import { postFieldsSchema, type PostFormValues } from '@domain/postSchema';
import type { EpochMs } from '@domain/time';
import { useServices } from '@/contexts/ServicesContext';
import { saveDraft } from '@/services/drafts/draftStorage';
import type { PostDraft } from '@/services/drafts/postDraft';
import { isDraftPublishing } from './useDraftPublication';

export type PostFormControl = Control<PostFormValues>;

export const EVENT_DATE_IN_PAST_ERROR = { type: 'validate', message: 'eventDateInPast' };

/** `raw` submits the values as typed, because the server parses them with the same schema. */
const resolveFields = zodResolver(postFieldsSchema, undefined, { raw: true });

/** Adds the one rule that needs a clock. */
function createPostResolver(savedEventAt: EpochMs | null): Resolver<PostFormValues> {
  return async (values, context, options) => {
    const result = await resolveFields(values, context, options);
    const eventAt = hasEventDate(values.category) ? values.eventAt : null;
    if (isEventDateAllowed(eventAt, savedEventAt, Date.now())) return result;
    return { values: {}, errors: { ...result.errors, eventAt: EVENT_DATE_IN_PAST_ERROR } };
  };
}

/** The post's form. It saves the draft for every change. */
export function useDraftForm(initialDraft: PostDraft): UseFormReturn<PostFormValues> {
  const { localStore } = useServices();
  const queryClient = useQueryClient();
  const form = useForm<PostFormValues>({
    defaultValues: initialDraft.values,
    resolver: createPostResolver(initialDraft.editedPost?.eventAt ?? null),
    mode: 'onTouched',
    // The composer scrolls to the first error, which may belong to a control that takes no focus.
    shouldFocusError: false,
  });
  const { subscribe, trigger, clearErrors } = form;

  useEffect(() => {
    let savedJson = JSON.stringify(initialDraft.values);
    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        // The callback also runs for form events that change no value.
        const json = JSON.stringify(values);
        if (json === savedJson) return;
        savedJson = json;
        // Retry must not publish values that the user has not submitted. A running attempt stays
        // unsent, because autocorrect can change a field while Publish closes the keyboard.
        const isUnsent = isDraftPublishing(queryClient, initialDraft.id);
        saveDraft(localStore, initialDraft, { values: JSON.parse(json), isUnsent });
        if (name === 'price') void trigger('discountPct');
        if (name === 'category') clearErrors('eventAt');
      },
    });
  }, [subscribe, trigger, clearErrors, localStore, queryClient, initialDraft]);

  return form;
}
