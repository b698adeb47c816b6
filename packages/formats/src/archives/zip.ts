import { deflateSync } from 'fflate';
import type { Zips } from './entries';
import { openZip } from './zip-reader';
import { writeZip, type Deflate } from './zip-writer';

/** Zip files for Node and browsers. Both directions stream, and know Zip64. */
export function zipsWith(deflate: Deflate): Zips {
  return { open: openZip, write: (entries, sink) => writeZip(entries, sink, deflate) };
}

/** All in JavaScript. */
export const portableZips = zipsWith((bytes) => deflateSync(bytes, { mem: 0 }));
