import type { Session } from '../core/session';

const PIXELS_PER_POINT = 2.5;
const QUALITY = 0.8;

/** One photo takes tens of megabytes to decode, so they take turns. */
let lastTurn: Promise<unknown> = Promise.resolve();

/** A browser would decode the whole picture each time, so a small copy is made once, and kept. */
export async function smallPicture(
  { core, fileAccess }: Session,
  id: string,
  points: number,
): Promise<string | null> {
  const kept = await core.thumbnails.find(id);
  if (kept) return kept;
  const [file] = await core.attachments.describe([id]);
  if (!file?.localName) return null;
  const original = await fileAccess.url({ ...file, localName: file.localName });
  const turn = lastTurn.then(() => cutSquare(original, points * PIXELS_PER_POINT));
  lastTurn = Promise.allSettled([turn]);
  const small = await turn;
  await core.thumbnails.keep(id, small);
  return small;
}

async function cutSquare(url: string, pixels: number): Promise<string> {
  const picture = Object.assign(new Image(), { src: url });
  await picture.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: pixels, height: pixels });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is no canvas to draw on');
  // An SVG may have no size of its own.
  const [width, height] = [picture.naturalWidth || pixels, picture.naturalHeight || pixels];
  const scale = pixels / Math.min(width, height);
  // What is transparent was drawn for paper.
  context.fillStyle = 'white';
  context.fillRect(0, 0, pixels, pixels);
  context.imageSmoothingQuality = 'high';
  const [wide, high] = [width * scale, height * scale];
  context.drawImage(picture, (pixels - wide) / 2, (pixels - high) / 2, wide, high);
  return canvas.toDataURL('image/jpeg', QUALITY);
}
