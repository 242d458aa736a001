import { File } from 'expo-file-system';
import type { TemporaryFiles } from '../photoService';

/** The image picker and the image manipulator write their results to the cache directory. */
export const cacheFiles: TemporaryFiles = {
  getByteCount: async (uri) => new File(uri).size,
  remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
