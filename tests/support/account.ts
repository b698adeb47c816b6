export const EMAIL = 'writer@example.org';
export const PASSWORD = 'correct horse';
