import { z } from 'zod';
import type { LocalEntry, LocalStore } from '../localStore';
import { postDraftSchema, type PostDraft } from './postDraft';

/** The drafts of all profiles, last saved first. An unreadable draft is skipped. */
const draftsEntry: LocalEntry<PostDraft[]> = {
  key: 'postDrafts',
  schema: z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => postDraftSchema.safeParse(item).data ?? [])),
  defaultValue: [],
};

export function readDrafts(localStore: LocalStore): PostDraft[] {
  return localStore.read(draftsEntry);
}

export function findDraft(localStore: LocalStore, draftId: string): PostDraft | undefined {
  return readDrafts(localStore).find(({ id }) => id === draftId);
}

export function findDraftByPostId(localStore: LocalStore, postId: string): PostDraft | undefined {
  return readDrafts(localStore).find((draft) => draft.postId === postId);
}

/** Applies the user's `changes` to the stored draft, or to `initialDraft` when it is not stored. */
export function saveDraft(
  localStore: LocalStore,
  initialDraft: PostDraft,
  changes: Partial<PostDraft> = {},
): PostDraft {
  const currentDraft = findDraft(localStore, initialDraft.id) ?? initialDraft;
  const draft = { ...currentDraft, ...changes, updatedAt: Date.now() };
  localStore.update(draftsEntry, (drafts) => [
    draft,
    ...drafts.filter(({ id }) => id !== draft.id),
  ]);
  return draft;
}

/** Never creates a draft, so work that finishes after a discard or a sign-out cannot restore one. */
export function updateDraftPhotos(
  localStore: LocalStore,
  draftId: string,
  getPhotos: (photos: PostDraft['photos']) => PostDraft['photos'],
): void {
  localStore.update(draftsEntry, (drafts) =>
    drafts.map((draft) =>
      draft.id === draftId ? { ...draft, photos: getPhotos(draft.photos) } : draft,
    ),
  );
}

export function deleteDraftRecord(localStore: LocalStore, draftId: string): void {
  localStore.update(draftsEntry, (drafts) => drafts.filter(({ id }) => id !== draftId));
}
