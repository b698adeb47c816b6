import { element } from '../ui/element';

const loads = new Map<string, Promise<void>>();

/** Loads a script or a style sheet once for the page. One that failed is tried again next time. */
export function loadVendorFile(url: string): Promise<void> {
  const load =
    loads.get(url) ??
    new Promise<void>((resolve, reject) => {
      const tag = url.endsWith('.css')
        ? element('link', { rel: 'stylesheet', href: url })
        : element('script', { src: url });
      tag.onload = () => resolve();
      tag.onerror = () => {
        loads.delete(url);
        tag.remove();
        reject(new Error(`Could not load ${url}`));
      };
      document.head.append(tag);
    });
  loads.set(url, load);
  return load;
}
