import type { FileStore } from '@/services/services';

export async function fetchBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** A page has no file URI that survives a reload, so the dev server holds this tab's files. */
export function createPreviewFileStore(devServerUrl: string): FileStore {
  window.name ||= Math.random().toString(36).slice(2);
  const getUri = (fileName: string): string => `${devServerUrl}/files/${window.name}/${fileName}`;
  return {
    async save(sourceUri, fileName) {
      await fetch(getUri(fileName), { method: 'PUT', body: await fetchBytes(sourceUri) });
    },
    getUri,
    remove: (fileName) => void fetch(getUri(fileName), { method: 'DELETE' }),
    clear: () => void fetch(getUri(''), { method: 'DELETE' }),
  };
}
