export const EMAIL = 'writer@example.org';
export const PASSWORD = 'correct horse';
export const MASTER_PASSWORD = 'p1';
