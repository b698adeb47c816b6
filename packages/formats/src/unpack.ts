import { Gunzip } from 'fflate';
import { entryOf, inSteps, type Entry, type InputFile, type Zips } from './archives/entries';
import { decompress } from './archives/inflate';
import { UnpackingBudget } from './archives/limits';
import { unpackTar } from './archives/tar';
import type { Receiver } from './importer';
import { extensionOf, nameOf, pathKey, resolvePath } from './paths';
import { FormatError } from './problems';

const LITTER = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;
const NOTION_PART = /-Part-\d+\.zip$/i;
const ARCHIVE_EXTENSIONS = ['zip', 'jex', 'tar', 'tgz', 'gz'];

/**
 * Every file of the input, with tidy paths. Archives are opened if nothing else was picked; among
 * notes they are attachments. The parts of a Notion export are opened wherever they are.
 */
export async function unpack(input: InputFile[], zips: Zips, receiver: Receiver): Promise<Entry[]> {
  const files = input.filter(({ path }) => !LITTER.test(path));
  if (files.every(({ size }) => size === 0)) throw new FormatError('empty');
  const onlyArchives =
    files.length === 1 || files.every(({ path }) => ARCHIVE_EXTENSIONS.includes(extensionOf(path)));

  const found: Entry[][] = [];
  for (const file of files) {
    const isOpened = onlyArchives || NOTION_PART.test(file.path);
    const archive = isOpened ? await open(file, zips, receiver) : undefined;
    found.push(archive ?? [entryOf(file)]);
  }
  return tidy(found.flat(), receiver);
}

/** Undefined if the file is no archive. */
async function open(file: InputFile, zips: Zips, receiver: Receiver): Promise<Entry[] | undefined> {
  const budget = new UnpackingBudget(file.size);
  const openZip = async (zip: InputFile) => {
    const entries = await zips.open(zip);
    for (const entry of entries) budget.admit(entry);
    await receiver.giveWay();
    return entries.filter(({ path }) => !LITTER.test(path));
  };
  const stepsOf = (entry: Entry) => inSteps(entry.chunks(), receiver.giveWay);
  const openPart = async (part: Entry) => {
    const spool = receiver.newSpool();
    for await (const chunk of stepsOf(part)) await spool.append(chunk);
    const read = (offset: number, length: number) => spool.read(offset, length);
    return openZip({ path: nameOf(part.path), size: spool.size, read });
  };

  const head = String.fromCharCode(...(await file.read(0, 262)));
  if (head.startsWith('PK\x03\x04') || head.startsWith('PK\x05\x06')) {
    const found: Entry[][] = [];
    for (const entry of await openZip(file)) {
      found.push(NOTION_PART.test(entry.path) ? await openPart(entry) : [entry]);
    }
    return found.flat();
  }
  const bytes = stepsOf(entryOf(file));
  if (head.startsWith('\x1f\x8b')) {
    return unpackTar(decompress(Gunzip, bytes), receiver.newSpool(), budget);
  }
  const isTar = head.startsWith('ustar', 257) || /^\0{262}$/.test(head);
  return isTar ? unpackTar(bytes, receiver.newSpool(), budget) : undefined;
}

/** Sorted, so that the order in which files were packed or picked changes nothing. */
async function tidy(entries: Entry[], { giveWay }: Receiver): Promise<Entry[]> {
  const keyed: { entry: Entry; key: string }[] = [];
  for (const [position, { path: given, size, modifiedAt, chunks }] of entries.entries()) {
    await giveWay();
    const path = resolvePath('', given.replaceAll('\\', '/')).normalize('NFC');
    // Field by field: V8 makes a spread copy five times as large, and there may be a million.
    const entry = { path, size, modifiedAt, position, chunks };
    if (!LITTER.test(path)) keyed.push({ entry, key: pathKey(path) + path });
  }
  keyed.sort((a, b) => (a.key < b.key ? -1 : 1));
  await giveWay();
  return keyed.map(({ entry }) => entry);
}
