import { createDocumentFileStore } from '@/services/native/documentFileStore';
import type { MediaStore } from '@/services/services';

/** Keeps uploads in the app's document directory, so only this device can display them. */
export function createLocalMediaStore(): MediaStore {
  const fileStore = createDocumentFileStore('media');
  return {
    async upload(localUri, path) {
      const fileName = path.replaceAll('/', '_');
      await fileStore.save(localUri, fileName);
      return { url: fileStore.getUri(fileName) };
    },
    async remove(url) {
      fileStore.remove(url.slice(url.lastIndexOf('/') + 1));
    },
  };
}
