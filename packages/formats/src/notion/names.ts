import { nameOf } from '../paths';

const ID = /(?:^| )([0-9a-f]{32})(_all)?\.(?:md|html|csv)$/;

/** The id in the file name of a page or database. */
export function notionIdOf(path: string): string | undefined {
  return ID.exec(nameOf(path))?.[1];
}

/** A file's stem or a folder's name without its id, which may be whole or abridged. */
export function withoutId(name: string): string {
  return name.replace(/(^| )([0-9a-f]{32}|[0-9a-f]{4}-[0-9a-f]{4})(_all)?$/, '').trim();
}
