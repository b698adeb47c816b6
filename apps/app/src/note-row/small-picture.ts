import type { Session } from '../core/session';

/** The address of a picture that is on this device, to show `points` wide and high. Null if it cannot be shown. */
export type SmallPicture = (session: Session, id: string, points: number) => Promise<string | null>;

/** A phone decodes a picture at the size of its view, and caches that. It has no decoder for SVG. */
export const smallPicture: SmallPicture = async ({ core, fileAccess }, id) => {
  const [file] = await core.attachments.describe([id]);
  if (!file?.localName || file.mime === 'image/svg+xml') return null;
  return fileAccess.url({ ...file, localName: file.localName });
};
