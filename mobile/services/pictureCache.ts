import { Image } from 'expo-image';

import type { PictureCache } from './services';

/** Few enough to leave connections free for the API and for the cards on screen. */
const AT_ONCE = 2;

export function createPictureCache(): PictureCache {
  const asked = new Set<string>();
  let waiting: string[] = [];
  let fetching = false;

  async function fetchWaiting(): Promise<void> {
    fetching = true;
    while (waiting.length > 0) {
      const urls = waiting.splice(0, AT_ONCE);
      urls.forEach((url) => asked.add(url));
      const fetched = await Image.prefetch(urls, 'disk').catch(() => false);
      if (!fetched) urls.forEach((url) => asked.delete(url));
    }
    fetching = false;
  }

  return {
    keep(urls) {
      // What was asked for last is needed first.
      waiting = [...new Set([...urls, ...waiting])].filter((url) => !asked.has(url));
      if (!fetching) void fetchWaiting();
    },
    clear() {
      waiting = [];
      asked.clear();
      void Image.clearDiskCache();
    },
  };
}
