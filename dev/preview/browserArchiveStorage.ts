import type { ArchiveStorage } from '@/storage/BandStorage';

/** Uses the Cache API, because `localStorage` holds only about 5 MB. */
export function createBrowserArchiveStorage(cacheName: string): ArchiveStorage {
  const openCache = (): Promise<Cache> => caches.open(cacheName);
  return {
    readText: async key => (await caches.match(`/${key}`, { cacheName }))?.text(),
    writeText: async (key, text) => (await openCache()).put(`/${key}`, new Response(text)),
    removeKey: async key => {
      await (await openCache()).delete(`/${key}`);
    },
    removeAllKeys: async () => {
      await caches.delete(cacheName);
    },
    getByteCount: async () => {
      const responses = await (await openCache()).matchAll();
      const blobs = await Promise.all(responses.map(response => response.blob()));
      return blobs.reduce((byteCount, blob) => byteCount + blob.size, 0);
    },
  };
}
