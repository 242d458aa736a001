// The files and uploads that belong to a draft, from adding a photo to deleting the draft.
import { removeDuplicates } from '@domain/arrays';
import { getPostMediaUrls } from '@domain/post';
import type { PostMedia } from '@domain/postSchema';
import { generateDocumentId } from '@/database/firestoreReads';
import type { FileStore, Services } from '../services';
import { deleteDraftRecord, findDraft, updateDraftPhotos } from './draftStorage';
import type { DraftPhoto, PostDraft } from './postDraft';

/** The local file, or the URL of a photo that the edited post already has. */
export function getDraftPhotoUri(fileStore: FileStore, { id, fileName, url }: DraftPhoto): string {
  if (fileName !== null) return fileStore.getUri(fileName);
  if (url !== null) return url;
  throw new Error(`Photo ${id} has neither fileName nor url`);
}

function getUploadUrls(photos: DraftPhoto[]): string[] {
  return photos
    .flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl])
    .filter((url) => url !== null);
}

/** A failure is ignored, because the server deletes an unused upload after seven days. */
function removeUploads({ mediaStore }: Services, urls: string[], usedUrls: string[]): void {
  const unusedUrls = removeDuplicates(urls).filter((url) => !usedUrls.includes(url));
  void Promise.allSettled(unusedUrls.map((url) => mediaStore.remove(url)));
}

function removeLocalFile({ fileStore }: Services, { fileName }: DraftPhoto): void {
  if (fileName !== null) fileStore.remove(fileName);
}

/** Compresses the photo at `pickedUri` into the FileStore and appends it to the draft. */
export async function addDraftPhoto(
  services: Services,
  draftId: string,
  pickedUri: string,
): Promise<void> {
  const { firestore, fileStore, localStore, photos: photoService } = services;
  const id = generateDocumentId(firestore);
  const fileName = `${id}.jpg`;
  const compressedUri = await photoService.compressPhoto(pickedUri, 'photo');
  await fileStore
    .save(compressedUri, fileName)
    .finally(() => photoService.removeTemporaryFile(compressedUri));

  const photo: DraftPhoto = { id, fileName, url: null, thumbnailUrl: null, status: 'waiting' };
  const wasDraftDeleted = !findDraft(localStore, draftId);
  if (wasDraftDeleted) removeLocalFile(services, photo);
  else updateDraftPhotos(localStore, draftId, (photos) => [...photos, photo]);
}

/** A photo that the edited post shows stays uploaded until the edit is saved. */
export function removeDraftPhoto(services: Services, draft: PostDraft, photo: DraftPhoto): void {
  const { localStore } = services;
  const usedUrls = draft.editedPost?.mediaUrls ?? [];
  updateDraftPhotos(localStore, draft.id, (photos) => photos.filter(({ id }) => id !== photo.id));
  removeLocalFile(services, photo);
  removeUploads(services, getUploadUrls([photo]), usedUrls);
}

/**
 * Deletes the draft, its files and the uploads that no post shows. `savedPost` is the result of
 * publishing the draft, and is absent for a discard.
 */
export function deleteDraft(services: Services, draftId: string, savedPost?: PostMedia): void {
  const draft = findDraft(services.localStore, draftId);
  if (!draft) return;
  const previousUrls = draft.editedPost?.mediaUrls ?? [];
  const usedUrls = savedPost ? getPostMediaUrls(savedPost) : previousUrls;
  deleteDraftRecord(services.localStore, draftId);
  for (const photo of draft.photos) removeLocalFile(services, photo);
  removeUploads(services, [...previousUrls, ...getUploadUrls(draft.photos)], usedUrls);
}
