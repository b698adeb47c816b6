import type { NoteHeading } from './model';
import { pathKey } from './paths';

/** The note that each wiki link leads to, by `pathKey` of its title: the first one outside Trash. */
export function headingsByTitle(headings: NoteHeading[]): Map<string, NoteHeading> {
  const live = headings.filter(({ trashed }) => !trashed).reverse();
  return new Map(live.map((heading) => [pathKey(heading.title.trim()), heading]));
}
