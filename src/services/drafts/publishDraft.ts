import { splitIntoChunks } from '@domain/arrays';
import { getErrorCode } from '@domain/errors';
import type { Post } from '@domain/post';
import type { PostMedia } from '@domain/postSchema';
import type { Services } from '../services';
import { getDraftPhotoUri } from './draftMedia';
import { updateDraftPhotos } from './draftStorage';
import type { DraftPhoto, PostDraft } from './postDraft';

type PublishContext = { services: Services; accountId: string; draft: PostDraft };
type UploadedPhoto = { url: string; thumbnailUrl: string | null };

/** More would divide a slow uplink until every request times out. */
const MAX_CONCURRENT_UPLOADS = 3;

function savePhotoChanges(
  { services, draft }: PublishContext,
  photoId: string,
  changes: Partial<DraftPhoto>,
): void {
  updateDraftPhotos(services.localStore, draft.id, (photos) =>
    photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
  );
}

/** The path is the same for every attempt, so a retry after a lost response stores no copy. */
async function uploadFile(context: PublishContext, uri: string, name: string): Promise<string> {
  const { url } = await context.services.mediaStore.upload(uri, `${context.accountId}/${name}.jpg`);
  return url;
}

async function uploadThumbnail(context: PublishContext, photo: DraftPhoto): Promise<string> {
  const { fileStore, photos: photoService } = context.services;
  const uri = await photoService.compressPhoto(getDraftPhotoUri(fileStore, photo), 'thumbnail');
  return uploadFile(context, uri, `${photo.id}-thumbnail`).finally(() =>
    photoService.removeTemporaryFile(uri),
  );
}

/** Uploads what the photo lacks. Each URL is saved at once, so it survives a failure or a restart. */
async function uploadPhoto(context: PublishContext, photo: DraftPhoto): Promise<UploadedPhoto> {
  const { services, draft } = context;
  let { url, thumbnailUrl } = photo;
  try {
    savePhotoChanges(context, photo.id, { status: 'uploading' });
    url ??= await uploadFile(context, getDraftPhotoUri(services.fileStore, photo), photo.id);
    savePhotoChanges(context, photo.id, { url });
    if (photo === draft.photos[0]) thumbnailUrl ??= await uploadThumbnail(context, photo);
    savePhotoChanges(context, photo.id, { thumbnailUrl, status: 'done' });
    return { url, thumbnailUrl };
  } catch (error) {
    savePhotoChanges(context, photo.id, { status: 'failed' });
    throw error;
  }
}

async function uploadPhotos(context: PublishContext): Promise<PostMedia> {
  const uploadedPhotos: UploadedPhoto[] = [];
  for (const photos of splitIntoChunks(context.draft.photos, MAX_CONCURRENT_UPLOADS)) {
    const uploads = photos.map((photo) => uploadPhoto(context, photo));
    // No upload may still be running when a failure lets the user retry or discard.
    await Promise.allSettled(uploads);
    uploadedPhotos.push(...(await Promise.all(uploads)));
  }
  return {
    photos: uploadedPhotos.map(({ url }) => url),
    thumbnailUrl: uploadedPhotos[0]?.thumbnailUrl ?? null,
  };
}

async function sendDraft(context: PublishContext): Promise<Post> {
  const { api } = context.services;
  const { profileId, postId, values, editedPost } = context.draft;
  const input = { profileId, postId, fields: values, media: await uploadPhotos(context) };
  return editedPost ? api.updatePost(input) : api.publishPost(input);
}

function resetUpload(photo: DraftPhoto): DraftPhoto {
  if (photo.fileName === null) return { ...photo, thumbnailUrl: null };
  return { ...photo, url: null, thumbnailUrl: null, status: 'waiting' };
}

/** Uploads the photos, then publishes the post or saves the edit. It is safe to call again. */
export async function publishDraft(context: PublishContext): Promise<Post> {
  try {
    return await sendDraft(context);
  } catch (error) {
    if (getErrorCode(error) !== 'PHOTO_NOT_FOUND') throw error;
    // The server has deleted an upload that stayed unused for seven days, and does not say which.
    const { services, draft } = context;
    const photos = draft.photos.map(resetUpload);
    updateDraftPhotos(services.localStore, draft.id, () => photos);
    return sendDraft({ ...context, draft: { ...draft, photos } });
  }
}
