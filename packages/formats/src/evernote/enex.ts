import { decodeHTML } from 'entities';
import { Parser } from 'htmlparser2';
import type { Bytes } from '../archives/entries';
import type { Spool } from '../archives/spool';
import { detached } from '../collections';
import { FormatError, IMPORT_LIMITS } from '../problems';
import { BlobWriter, type SpooledBlob } from './blob-writer';

/** An element of a note. */
export interface EnexNode {
  name: string;
  text: string;
  children: EnexNode[];
  /** On a resource's `data`. */
  blob?: SpooledBlob;
  /** On `content` that is past the limit, and so was not kept. */
  isTooLarge?: boolean;
}

export function childrenOf(node: EnexNode | undefined, name: string): EnexNode[] {
  return node?.children.filter((child) => child.name === name) ?? [];
}

export function valueAt(node: EnexNode | undefined, ...path: string[]): string {
  return path.reduce((at, name) => childrenOf(at, name)[0], node)?.text.trim() ?? '';
}

/**
 * Streams the `note` elements of an ENEX file. Their attachments go to `spool` as they are read. Give it
 * small chunks: short strings die young, which keeps the heap small however large the file is.
 */
export async function* readEnex(
  chunks: AsyncIterable<Bytes>,
  spool: Spool,
): AsyncGenerator<EnexNode> {
  const reader = new EnexReader(spool);
  const decoder = new TextDecoder();
  for await (const chunk of chunks) {
    for (const step of reader.parse(decoder.decode(chunk, { stream: true }))) {
      if (typeof step === 'function') await step();
      else yield step;
    }
  }
  if (!reader.isComplete) throw new FormatError('cut-off');
}

/** A finished note, or work on the spool, which must keep its order among the notes. */
type Step = EnexNode | (() => Promise<void> | void);

class EnexReader {
  isComplete = false;
  private steps: Step[] = [];
  private readonly open: EnexNode[] = [];
  private blob: BlobWriter | undefined;
  /** The latest piece of the file, and its position. */
  private piece = { start: 0, text: '' };
  /** Content is taken as it is written: CDATA inside its CDATA would end it early for any parser. */
  private content: { start: number; text: string; depth: number } | undefined;

  private readonly parser: Parser = new Parser(
    {
      onopentag: (name) => this.start(name),
      ontext: (text) => this.addText(text),
      onclosetag: (name, isImplied) => this.end(name, isImplied),
    },
    { xmlMode: true },
  );

  constructor(private readonly spool: Spool) {}

  parse(text: string): Step[] {
    this.piece = { start: this.piece.start + this.piece.text.length, text };
    if (this.content && this.content.text.length <= IMPORT_LIMITS.noteBytes)
      this.content.text += text;
    this.steps = [];
    this.parser.write(text);
    return this.steps;
  }

  private start(name: string): void {
    if (this.content) {
      this.content.depth++;
      return;
    }
    const parent = this.open.at(-1);
    if (!parent && name !== 'note') return;
    const node: EnexNode = { name, text: '', children: [] };
    parent?.children.push(node);
    this.open.push(node);
    if (name === 'data' && parent?.name === 'resource') this.blob = new BlobWriter(this.spool);
    if (name === 'content' && parent?.name === 'note') {
      const start = this.parser.endIndex + 1;
      this.content = { start, text: this.piece.text.slice(start - this.piece.start), depth: 0 };
    }
  }

  private addText(text: string): void {
    const [node, blob] = [this.open.at(-1), this.blob];
    if (blob) this.steps.push(() => blob.add(text));
    else if (node && !this.content && node.text.length < MAX_FIELD_LENGTH) node.text += text;
  }

  private end(name: string, isImplied: boolean): void {
    if (this.content && this.content.depth-- > 0) return;
    if (name === 'en-export') this.isComplete = true;
    const [node, blob, content] = [this.open.pop(), this.blob, this.content];
    [this.blob, this.content] = [undefined, undefined];
    if (!node) return;
    if (content) {
      const written = content.text.slice(0, Math.max(0, this.parser.endIndex - content.start));
      node.isTooLarge = written.length > IMPORT_LIMITS.noteBytes;
      node.text = node.isTooLarge
        ? ''
        : unwrap(isImplied ? written : written.replace(/<\/content\s*$/, ''));
    }
    node.text = detached(node.text);
    if (blob) this.steps.push(async () => void (node.blob = await blob.finish()));
    if (this.open.length === 0) this.steps.push(node);
  }
}

/** Bounds what a note's other fields, such as the text recognised in a picture, can hold. */
const MAX_FIELD_LENGTH = 100_000;

function unwrap(written: string): string {
  const text = written.trim();
  if (text.startsWith('&lt;')) return decodeHTML(text);
  if (!text.startsWith('<![CDATA[')) return text;
  return text.slice('<![CDATA['.length, text.lastIndexOf(']]>')).replaceAll(']]><![CDATA[', '');
}
