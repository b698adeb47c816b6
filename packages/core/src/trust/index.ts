// What the layers above may know of the account, its keys and who shares its notes.
export * from './access';
export * from './account';
export * from './incidents';
export * from './key-state';
export * from './keychain';
export * from './pins';
export * from './quarantine';
export * from './rosters';
