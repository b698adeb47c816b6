import { isTag, type Element } from 'domhandler';
import { groupBy } from '../collections';
import { fileLink } from '../files';
import { toMarkdown, type Position } from '../html/convert';
import { codeOf, parseHtml, styleOf, textOf } from '../html/dom';
import { codeBlock, paragraphs } from '../markdown/write';
import type { PlainFile } from '../model';
import type { Task } from './tasks';

export const NOTE_LINK = /evernote:\/\/\/view\/|share\.evernote\.com\/note\/|\/shard\/\w+\/nl\//;

export interface Surroundings {
  /** By the MD5 of their bytes. */
  files: { hash: string; file: PlainFile }[];
  tasks: Task[];
  /** The id of the one note that has this title. */
  linkTo(title: string): string | undefined;
  onMissingFile(hash: string): void;
}

/** A note's content as Markdown, followed by the tasks and files that it has no place for. */
export function enmlToMarkdown(enml: string, note: Surroundings): string {
  const filesByHash = groupBy(note.files, ({ hash }) => hash);
  const unshown = new Set(note.files.map(({ file }) => file));
  const unplacedTasks = groupBy(note.tasks, ({ groupId }) => groupId);
  const listOf = (tasks: Task[] = []) => tasks.map(({ markdown }) => markdown).join('\n');

  function writeMedia({ attribs }: Element, { flow, marks }: Position) {
    const hash = attribs.hash?.toLowerCase() ?? '';
    const twins = filesByHash.get(hash) ?? [];
    const file = (twins.find(({ file }) => unshown.has(file)) ?? twins[0])?.file;
    if (!file) {
      note.onMissingFile(hash);
      flow.add({ text: '(missing attachment)', marks });
      return;
    }
    unshown.delete(file);
    flow.add({ text: `${fileLink(file)} `, marks, isMarkdown: true });
  }

  function element(element: Element, at: Position): boolean {
    const { name, attribs } = element;
    if (name === 'en-media') writeMedia(element, at);
    else if (name === 'en-todo') at.flow.startTask(attribs.checked === 'true');
    else if (name === 'en-crypt') at.flow.block(encryptedBlock(element));
    else if (styleOf(element, 'en-codeblock') === 'true') {
      at.flow.block(codeBlock(codeOf(element), languageOf(element)));
    } else if (styleOf(element, 'en-task-group') === 'true') {
      const groupId = styleOf(element, 'en-id') ?? '';
      at.flow.block(listOf(unplacedTasks.get(groupId)), 'bullet');
      unplacedTasks.delete(groupId);
    } else {
      // Evernote keeps a note's settings in a hidden element.
      return !!styleOf(element, 'en-chs');
    }
    // Left open by mistake, these two would swallow the text after them.
    return !['en-media', 'en-todo'].includes(name) || element.children.length === 0;
  }

  const content = toMarkdown(parseHtml(enml), {
    element,
    url(url, link) {
      const id = NOTE_LINK.test(url) && note.linkTo(textOf(link));
      return id ? `:/${id}` : url;
    },
    isChecked(item) {
      const checked = styleOf(item, 'en-checked');
      const isInTaskList = !!item.parent && isTag(item.parent) && !!styleOf(item.parent, 'en-todo');
      return checked || isInTaskList ? checked === 'true' : undefined;
    },
  });
  return paragraphs(
    content,
    listOf([...unplacedTasks.values()].flat()),
    ...[...unshown].map(fileLink),
  );
}

function languageOf(block: Element): string {
  const language = styleOf(block, 'en-syntaxLanguage') ?? styleOf(block, 'en-codeblockLanguage');
  return language === 'plaintext' ? '' : (language ?? '');
}

/** Kept whole, with all that a decrypting tool needs. */
function encryptedBlock(element: Element): string {
  const details = Object.entries(element.attribs).map(([name, value]) => `${name}: ${value}`);
  const text = ['Encrypted in Evernote', ...details, '', textOf(element).trim()].join('\n');
  return codeBlock(text);
}
