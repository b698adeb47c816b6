export { bytesToHex as toHex } from '@noble/hashes/utils.js';
export * from './adapters/node-style';
export * from './adapters/secrets';
export * from './adapters/web';
export * from './file-cipher';
export * from './primitives';
export * from './workers';
