import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { generateDocumentId } from '@/database/firestoreReads';

export const AVATAR_UPLOAD_KEY = ['avatarUpload'];

type AvatarUpload = {
  /** The picked photo, while it is uploading. */
  pendingUri: string | null;
  error: unknown;
  pickPhoto: () => void;
  retryUpload: () => void;
};

export function useAvatarUpload(onUploaded: (url: string) => void): AvatarUpload {
  const { firestore, mediaStore, photos } = useServices();
  const accountId = useAccountData().account.id;

  const upload = useMutation({
    mutationKey: AVATAR_UPLOAD_KEY,
    async mutationFn(pickedUri: string) {
      const compressedUri = await photos.compressPhoto(pickedUri, 'avatar');
      // A new path for each photo, because images are cached by their URL.
      const path = `${accountId}/avatar-${generateDocumentId(firestore)}.jpg`;
      return mediaStore
        .upload(compressedUri, path)
        .finally(() => photos.removeTemporaryFile(compressedUri));
    },
    onSuccess({ url }, pickedUri) {
      onUploaded(url);
      photos.removeTemporaryFile(pickedUri);
    },
    meta: { isErrorShownInline: true },
  });
  const pick = useMutation({
    mutationFn: () => photos.pickSquarePhoto(),
    onSuccess: (pickedUri) => pickedUri && upload.mutate(pickedUri),
  });

  return {
    pendingUri: upload.isPending ? upload.variables : null,
    error: upload.error,
    pickPhoto: pick.mutate,
    retryUpload: () => upload.variables && upload.mutate(upload.variables),
  };
}
