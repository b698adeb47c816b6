export * from './text/index';
