// Apart from the rest, so that a phone, which has native code for this, does not bundle it.
export { portableZips, zipsWith } from '@shn/formats/zip';
