export { createUser } from './accounts/users';
export { buildApp } from './app';
export { createContext, type Context } from './context';
export { openDataFolder } from './data-folder';
export { openDatabase } from './database/open';
export type { Tables } from './database/schema';
export { ApiError } from './http/api-error';
export { startServer, type RunningServer } from './start';
