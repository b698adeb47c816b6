import { matchesIn } from '@shn/markdown/text';
import { FAILSAFE_SCHEMA, load } from 'js-yaml';

const BLOCK = /^(---[ \t]*\n)((?:[^]*?\n)??)((?:---|\.\.\.)[ \t]*(?:\n|$))/;
/** A key at the start of a line, with the indented lines and list items below it. */
const PROPERTY = /^["']?([^\s#:"'-][^:\n"']*)["']?:(?:[ \t].*)?\n(?:\n*(?:[ \t]|-[ \n]|-$).*\n)*/gm;

/**
 * A note's YAML front matter. A broken property, such as `{{date}}`, spoils no other, and whatever
 * is not taken stays in the note exactly as it was written.
 */
export class FrontMatter {
  /** The text below it. */
  readonly content: string;
  private readonly fences: [string, string] | undefined;
  private readonly yaml: string;
  private readonly properties = new Map<string, { source: string; index: number }>();
  /** Undefined unless all of it is valid. */
  private readonly values: Map<string, unknown> | undefined;
  private readonly taken = new Set<number>();

  constructor(private readonly text: string) {
    const [block = '', open, yaml = '', close] = BLOCK.exec(text) ?? [];
    this.fences = open && close ? [open, close] : undefined;
    this.yaml = yaml;
    this.values = yaml ? parseYaml(yaml) : undefined;
    this.content = text.slice(block.length);
    for (const { 0: source, 1: name = '', index } of matchesIn(yaml, PROPERTY)) {
      const key = name.trim().toLowerCase();
      if (!this.properties.has(key)) this.properties.set(key, { source, index });
    }
  }

  has(key: string): boolean {
    return this.properties.has(key);
  }

  /** Scalars stay text, so that a title of `001` does. */
  get(key: string): string | string[] | undefined {
    const source = this.properties.get(key)?.source;
    const parsed = this.values ?? (source === undefined ? undefined : parseYaml(source));
    if (!parsed) return source && readLoosely(source);
    const value = parsed.get(key);
    if (!Array.isArray(value))
      return typeof value === 'string' ? value : value === null ? '' : undefined;
    const items = value.filter((item) => item !== null);
    return items.every((item) => typeof item === 'string') ? items : undefined;
  }

  /** Moves a property out of the note's text, if `read` can make something of its value. */
  take<Value>(
    key: string,
    read: (value: string | string[]) => Value | undefined,
  ): Value | undefined {
    const [property, written] = [this.properties.get(key), this.get(key)];
    const value = written === undefined ? undefined : read(written);
    if (property && value !== undefined) this.taken.add(property.index);
    return value;
  }

  /** The note without the properties that were taken. */
  remainder(): string {
    if (!this.fences || this.taken.size === 0) return this.text;
    const yaml = this.yaml.replace(PROPERTY, (source, _, index: number) =>
      this.taken.has(index) ? '' : source,
    );
    return yaml.trim() ? this.fences.join(yaml) + this.content : this.content.replace(/^\n/, '');
  }
}

/** By key in lower case. */
function parseYaml(yaml: string): Map<string, unknown> | undefined {
  try {
    const entries = Object.entries(load(yaml, { schema: FAILSAFE_SCHEMA }) as object);
    return new Map(entries.reverse().map(([key, value]) => [key.toLowerCase(), value]));
  } catch {
    return undefined;
  }
}

/** What people mean by a badly indented list, or by a value with a colon or a `#` in it. */
function readLoosely(source: string): string | string[] {
  const value = source.slice(source.indexOf(':') + 1).trim();
  if (value.startsWith('- '))
    return value.split('\n').map((line) => line.replace(/^\s*-/, '').trim());
  return value.replace(/^\[(.*)\]$/, '$1');
}
