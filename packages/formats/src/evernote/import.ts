import { chunksOf, inSteps, peekText, type Bytes, type Entry } from '../archives/entries';
import type { Spool } from '../archives/spool';
import { mimeOf, withExtension } from '../files';
import { attempt, type Importer, type Receiver } from '../importer';
import { paragraphs, sourceLine } from '../markdown/write';
import { fingerprint, type NoteProperties, type PlainNote } from '../model';
import { sendNotebookPath } from '../notebooks';
import { commonFolder, extensionOf, isClutter, partsOf, pathKey, withoutExtension } from '../paths';
import { FormatError, ItemError, skipped } from '../problems';
import { parseTime, timeFromEpoch } from '../times';
import { childrenOf, readEnex, valueAt, type EnexNode } from './enex';
import { enmlToMarkdown, NOTE_LINK, type Surroundings } from './enml';
import { tasksOf, type Task } from './tasks';

async function enexFilesOf(entries: Entry[]): Promise<Entry[]> {
  const [only] = entries;
  if (only && entries.length === 1) {
    const isEnex =
      extensionOf(only.path) !== 'md' &&
      /<en-export[\s>]|^<\?xml[^]*<!DOCTYPE en-export/.test(await peekText(only));
    return isEnex ? entries : [];
  }
  return entries.filter(({ path }) => extensionOf(path) === 'enex' && !isClutter(path));
}

export const evernote: Importer = {
  async recognises(entries) {
    const markdownFiles = entries.filter(({ path }) => extensionOf(path) === 'md');
    return (await enexFilesOf(entries)).length >= Math.max(1, markdownFiles.length);
  },

  async read(entries, receiver) {
    const files = await enexFilesOf(entries);
    const root = commonFolder(files.map(({ path }) => path));
    const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
    let bytesRead = 0;
    async function* counted(file: Entry): AsyncGenerator<Bytes> {
      for await (const chunk of inSteps(file.chunks(), receiver.giveWay)) {
        receiver.progress((bytesRead += chunk.length) / totalBytes);
        yield chunk;
      }
    }

    const notes = new EvernoteNotes(receiver);
    const cutOff: string[] = [];
    for (const file of files) {
      // Evernote names each file after its notebook, and a folder stands for a stack.
      const path = partsOf(withoutExtension(file.path.slice(root.length)));
      const notebookId = sendNotebookPath(receiver, path);
      try {
        for await (const node of readEnex(counted(file), notes.spool))
          await notes.add(node, notebookId);
      } catch (error) {
        if (!(error instanceof FormatError)) throw error;
        cutOff.push(file.path);
      }
    }
    await notes.sendLinking();
    if (cutOff.length > 0) throw new FormatError('cut-off', cutOff.join(', '));
  },
};

interface Found {
  id: string;
  node: EnexNode;
  notebookId: string | undefined;
}

/** A link names its note by title alone, so notes that have one wait until every title is known. */
class EvernoteNotes {
  readonly spool: Spool;
  private spoolInUse = 0;
  private readonly linking: Found[] = [];
  /** Null for a title that several notes have. */
  private readonly idsByTitle = new Map<string, string | null>();
  private readonly copies = new Map<string, number>();

  constructor(private readonly receiver: Receiver) {
    this.spool = receiver.newSpool();
  }

  async add(node: EnexNode, notebookId: string | undefined): Promise<void> {
    const [title, content] = [valueAt(node, 'title'), valueAt(node, 'content')];
    const hashes = childrenOf(node, 'resource').map((resource) => blobOf(resource)?.hash ?? '');
    const text = content.replaceAll('\r\n', '\n');
    const identity = fingerprint(title, valueAt(node, 'created'), text, ...hashes);
    const copy = this.copies.get(identity) ?? 0;
    this.copies.set(identity, copy + 1);
    const found = { id: fingerprint(identity, String(copy)), node, notebookId };
    this.idsByTitle.set(pathKey(title), this.idsByTitle.has(pathKey(title)) ? null : found.id);

    if (NOTE_LINK.test(content)) {
      this.linking.push(found);
      this.spoolInUse = this.spool.size;
    } else {
      await this.send(found);
      this.spool.truncate(this.spoolInUse);
    }
  }

  async sendLinking(): Promise<void> {
    for (const found of this.linking) await this.send(found);
  }

  private async send(found: Found): Promise<void> {
    const note = await attempt(this.receiver, valueAt(found.node, 'title'), () =>
      this.convert(found),
    );
    if (note) await this.receiver.note(note);
  }

  private convert({ id, node, notebookId }: Found): PlainNote {
    if (childrenOf(node, 'content')[0]?.isTooLarge) throw new ItemError('note-too-large');
    const title = valueAt(node, 'title');
    const [files, tasks] = [this.filesOf(node), tasksOf(node)];
    const links: string[] = [];
    const content = enmlToMarkdown(valueAt(node, 'content'), {
      files,
      tasks,
      linkTo: (text) => {
        const target = this.idsByTitle.get(pathKey(text.trim())) ?? undefined;
        if (target) links.push(target);
        return target;
      },
      onMissingFile: (hash) => this.receiver.skip(skipped(`${title}: ${hash}`, 'file-missing')),
    });
    return {
      id,
      title,
      body: paragraphs(content, sourceLine(valueAt(node, 'note-attributes', 'source-url'))),
      links,
      files: files.map(({ file }) => file),
      notebookId,
      tags: childrenOf(node, 'tag').map(({ text }) => text),
      createdAt: parseTime(valueAt(node, 'created')),
      updatedAt: parseTime(valueAt(node, 'updated')),
      ...reminderOf(node, tasks),
    };
  }

  private filesOf(note: EnexNode): Surroundings['files'] {
    return childrenOf(note, 'resource').flatMap((resource) => {
      const blob = blobOf(resource);
      const given = valueAt(resource, 'resource-attributes', 'file-name');
      if (!blob?.size) {
        this.receiver.skip(skipped(given || valueAt(note, 'title'), 'file-missing'));
        return [];
      }
      const { start, size, hash } = blob;
      const mime = mimeOf(given, valueAt(resource, 'mime'));
      const name = given || withExtension('', mime);
      const chunks = () => chunksOf(this.spool, start, size);
      return { hash, file: { id: fingerprint(hash, name), name, mime, size, chunks } };
    });
  }
}

const blobOf = (resource: EnexNode) => childrenOf(resource, 'data')[0]?.blob;

/** A note with a reminder is Evernote's to-do. Otherwise the first reminder of a task stands in. */
function reminderOf(note: EnexNode, tasks: Task[]): NoteProperties {
  const attribute = (name: string) => valueAt(note, 'note-attributes', `reminder-${name}`);
  const timeOf = (name: string) => parseTime(attribute(name));
  const [dueAt, todoDone] = [timeOf('time'), !!timeOf('done-time')];
  const isTodo =
    !!(dueAt ?? timeOf('order') ?? timeFromEpoch(Number(attribute('order')))) || todoDone;
  const taskReminder = tasks.flatMap(({ reminders }) => reminders).sort()[0];
  return { isTodo, todoDone, dueAt, reminderAt: (todoDone ? undefined : dueAt) ?? taskReminder };
}
