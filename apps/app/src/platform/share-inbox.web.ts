import { APP_URL } from './page.web';
import { fromBrowserFile } from './pickers.web';
import type { ShareInbox } from './types';

/** The service worker keeps the form that the share sheet posted, in a cache named for its address. */
const ADDRESS = `${APP_URL.href}capture`;

export const shareInbox: ShareInbox = {
  async read() {
    const form = await (await caches.match(ADDRESS, { cacheName: ADDRESS }))?.formData();
    const all = (name: string) => form?.getAll(name) ?? [];
    const texts = (name: string) => all(name).filter((value) => typeof value === 'string');
    return {
      title: texts('title')[0],
      texts: [...texts('text'), ...texts('url')].filter(Boolean),
      files: all('files').flatMap((file) =>
        file instanceof File && file.name ? fromBrowserFile(file) : [],
      ),
    };
  },
  async clear() {
    await caches.delete(ADDRESS);
  },
};
