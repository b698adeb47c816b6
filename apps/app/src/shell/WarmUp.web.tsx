import { useQuery } from '@tanstack/react-query';
import { pageCode } from '../editor/page/page-code.web';
import { useNoteCount } from '../note-list/queries';

/** Fetches the editor ahead of need, but after the first list, which running it would hold up. */
export function WarmUp(): null {
  // This is read after the list.
  const enabled = useNoteCount({ kind: 'all' }) !== undefined;
  useQuery({ ...pageCode, enabled, throwOnError: false });
  return null;
}
