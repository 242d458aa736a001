import { File, Paths } from 'expo-file-system';
import { cacheFiles } from '@/services/native/cacheFiles';
import { createDocumentFileStore, readTextFile } from '@/services/native/documentFileStore';

function writeCacheFile(text) {
  const file = new File(Paths.cache, `${text}.txt`);
  file.write(text);
  return file.uri;
}

describe('createDocumentFileStore', () => {
  const fileStore = createDocumentFileStore('drafts');
  afterEach(() => fileStore.clear());

  it('keeps a saved file after its source is removed', async () => {
    const sourceUri = writeCacheFile('first');
    await fileStore.save(sourceUri, 'photo.jpg');

    cacheFiles.remove(sourceUri);

    expect(await readTextFile(fileStore.getUri('photo.jpg'))).toBe('first');
  });

  it('overwrites a file of the same name', async () => {
    await fileStore.save(writeCacheFile('first'), 'photo.jpg');

    await fileStore.save(writeCacheFile('second'), 'photo.jpg');

    expect(await readTextFile(fileStore.getUri('photo.jpg'))).toBe('second');
  });

  it('deletes its files on clear', async () => {
    await fileStore.save(writeCacheFile('first'), 'photo.jpg');

    fileStore.clear();

    expect(new File(fileStore.getUri('photo.jpg')).exists).toBe(false);
  });

  it('ignores the removal of a missing file', () => {
    expect(() => fileStore.remove('missing.jpg')).not.toThrow();
  });
});

describe('cacheFiles', () => {
  it("returns a file's size in bytes", async () => {
    expect(await cacheFiles.getByteCount(writeCacheFile('first'))).toBe(5);
  });

  it('ignores the removal of a file that the system has purged', () => {
    expect(() => cacheFiles.remove(new File(Paths.cache, 'purged.jpg').uri)).not.toThrow();
  });
});
