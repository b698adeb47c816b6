export const ITEM_TYPES = {
  note: '1',
  notebook: '2',
  resource: '4',
  tag: '5',
  noteTag: '6',
} as const;

/** One file of a JEX or RAW export. */
export interface JoplinItem {
  title: string;
  body: string;
  properties: Partial<Record<string, string>>;
}

/** Read from the end, since a body can imitate properties. Undefined if this is no item. */
export function parseItem(text: string): JoplinItem | undefined {
  const trimmed = text.trimEnd();
  const gap = trimmed.lastIndexOf('\n\n');
  const properties: JoplinItem['properties'] = {};
  for (const line of trimmed.slice(gap + 1).split('\n')) {
    const colon = line.indexOf(':');
    if (colon > 0) properties[line.slice(0, colon).trim()] = unescape(line.slice(colon + 1).trim());
  }
  if (!properties.type_ || !properties.id) return undefined;
  const [, title = '', body = ''] =
    /^([^\n]*)\n{0,2}([^]*)$/.exec(trimmed.slice(0, Math.max(gap, 0))) ?? [];
  return { title, body, properties };
}

/** Joplin refuses an item that ends with a line break. */
export function printItem({ title, body, properties }: JoplinItem): string {
  const lines = Object.keys(properties)
    .filter((key) => properties[key] !== undefined)
    .map((key) => `${key}: ${escape(properties[key] ?? '')}`);
  const heading = properties.type_ === ITEM_TYPES.noteTag ? [] : [title.replace(/[\r\n]+/g, ' ')];
  return [...heading, ...(body ? [body] : []), lines.join('\n')].join('\n\n');
}

function escape(value: string): string {
  return value.replace(/\\(?=[nr])|[\n\r]/g, (character) => JSON.stringify(character).slice(1, -1));
}

function unescape(value: string): string {
  if (!value.includes('\\')) return value;
  return value.replace(/\\(\\?)([nr])/g, (_, doubled: string, letter: string) =>
    doubled ? `\\${letter}` : letter === 'n' ? '\n' : '\r',
  );
}
