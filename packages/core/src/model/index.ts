// The vocabulary of every layer. Diffs, documents, merging and planning have folders of their own.
export * from './alone';
export * from './dates';
export * from './errors';
export * from './giving-way';
export * from './items';
export * from './names';
export * from './payloads';
export type * from './ports';
export * from './text';
export type * from './trust';
