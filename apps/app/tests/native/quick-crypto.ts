// The native module copies Node's API.
export { Buffer } from 'node:buffer';
export { default } from 'node:crypto';
