export * from './account';
export * from './common';
export * from './editor';
export * from './errors';
export * from './notes';
export * from './settings';
export * from './sync';
export * from './transfer';
