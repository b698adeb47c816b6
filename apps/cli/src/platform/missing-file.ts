/** For `.catch`: turns "no such file" into null, and passes other errors on. */
export function nullIfMissing(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
  throw error;
}
