import type { NoteSummary } from '@shn/core';

export function isReadOnly({ deletedAt, role }: NoteSummary): boolean {
  return deletedAt !== null || role === 'read';
}
