import type { EditorLabels, LinkedFile } from '../contract';
import { icon, type IconName } from '../ui/controls';
import { element } from '../ui/element';

/** A small card that stands in for something that is not shown. */
export function chip(face: IconName, name: string, ...details: (Node | string)[]): HTMLElement {
  return element(
    'span',
    { class: 'shn-chip' },
    icon(face),
    element('bdi', {}, name),
    element('small', {}, ...details),
  );
}

function stateOf(file: LinkedFile, labels: EditorLabels): (Node | string)[] {
  switch (file.state) {
    case 'ready':
      return [file.size];
    case 'downloading':
      return [
        labels.downloading,
        element('progress', { value: String(file.progress), 'aria-label': labels.downloading }),
      ];
    case 'too-large':
      return [element('span', { class: 'shn-danger' }, labels.tooLarge)];
    case 'missing':
      return [labels.missing];
  }
}

export function urlOf(file: LinkedFile): string | undefined {
  return 'url' in file ? file.url : undefined;
}

/** Names the file, and says how large it is or why it is not here. */
export function fileChip(file: LinkedFile, name: string, labels: EditorLabels): HTMLElement {
  const face = file.mime.startsWith('image/') ? 'image' : 'file';
  return chip(face, name || file.name, ...stateOf(file, labels));
}

export function fileLink(file: LinkedFile, name: string, labels: EditorLabels): HTMLElement {
  return element(
    'a',
    { 'data-id': file.id, role: 'link', tabindex: '0', class: 'shn-file' },
    fileChip(file, name, labels),
  );
}

export function playerFor(file: LinkedFile): HTMLElement | undefined {
  const [url, kind] = [urlOf(file), file.mime.split('/')[0]];
  if (!url || (kind !== 'audio' && kind !== 'video')) return undefined;
  return element(kind, {
    src: url,
    controls: '',
    playsinline: '',
    preload: 'metadata',
    'aria-label': file.name,
  });
}

/** Gives `image` its source, and settles when it has its size, or has given way to `fallback`. */
export function loadImage(
  image: HTMLImageElement,
  url: string,
  fallback: () => Element,
): Promise<void> {
  return new Promise((resolve) => {
    image.onload = () => resolve();
    image.onerror = () => {
      image.replaceWith(fallback());
      resolve();
    };
    image.src = url;
  });
}
