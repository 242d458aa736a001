import type { TemporaryFiles } from '@/services/photoService';
import { fetchBytes } from './previewFileStore';

/** In a browser, the image picker and the image manipulator return object URLs. */
export const blobFiles: TemporaryFiles = {
  getByteCount: async (uri) => (await fetchBytes(uri)).length,
  remove: (uri) => URL.revokeObjectURL(uri),
};
