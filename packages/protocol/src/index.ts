export * from './accounts';
export * from './content-policy';
export * from './errors';
export * from './events';
export * from './items';
export * from './limits';
export * from './lineage';
export * from './resources';
