import { randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const getRandomValues = randomFillSync;
