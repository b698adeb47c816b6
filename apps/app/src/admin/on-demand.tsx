export * from './server-screens';
