import { FileCipher, webPrimitives, type Snapshot } from '@shn/crypto';
import { resourceIdOf } from '@shn/protocol';

type File = Snapshot['files'][number];

async function decryptToUrl(file: File, type: string): Promise<string> {
  const response = await fetch(`${location.pathname}/files/${resourceIdOf(file.id, 'sealed')}`);
  const cipher = await FileCipher.of(webPrimitives, file);
  const bytes = await cipher.open(0, new Uint8Array(await response.arrayBuffer()));
  if (bytes?.length !== file.size) throw new Error('The file is missing or damaged');
  return URL.createObjectURL(new Blob([bytes], { type }));
}

/** Images are fetched at once, and other files when they are asked for. */
export function showFiles(article: HTMLElement, files: File[]): void {
  for (const mention of article.querySelectorAll<HTMLElement>('[data-id]')) {
    const file = files.find(({ id }) => id === mention.dataset.id);
    if (!file) continue;
    const fail = () => mention.replaceWith(`${file.filename} (could not be loaded)`);

    if (mention instanceof HTMLImageElement && file.mime.startsWith('image/')) {
      decryptToUrl(file, file.mime).then((url) => (mention.src = url), fail);
    } else if (mention instanceof HTMLAnchorElement) {
      Object.assign(mention, { href: '#', download: file.filename });
      mention.addEventListener('click', (event) => {
        if (mention.protocol === 'blob:') return;
        event.preventDefault();
        decryptToUrl(file, 'application/octet-stream').then((url) => {
          mention.href = url;
          mention.click();
        }, fail);
      });
    }
  }
}
