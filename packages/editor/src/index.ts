export type * from './contract';
export { createEditor } from './editor';
