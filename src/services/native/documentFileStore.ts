import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services';

/** In the document directory, because the system may empty the cache directory at any time. */
export function createDocumentFileStore(directoryName: string): FileStore {
  const directory = new Directory(Paths.document, directoryName);
  return {
    async save(sourceUri, fileName) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(new File(directory, fileName), { overwrite: true });
    },
    getUri: (fileName) => new File(directory, fileName).uri,
    remove(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    clear() {
      if (directory.exists) directory.delete();
    },
  };
}

export function readFileBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export function readTextFile(uri: string): Promise<string> {
  return new File(uri).text();
}
