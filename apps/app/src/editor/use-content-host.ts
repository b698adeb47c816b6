import { tagIdForName, type Attachment, type NoteDraft } from '@shn/core';
import type {
  ContentHost,
  FileState,
  ItemTarget,
  LinkedItem,
  LinkTarget,
} from '@shn/editor/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { fileSize } from '../i18n/numbers';
import { useMissingNote } from '../links/use-missing-note';
import { followToNote, showList, type Place } from '../navigation/places';
import { log } from '../platform/log';
import { useToast } from '../ui/toast';

interface Needs {
  /** The note that has the links. */
  draft: NoteDraft;
  place: Place;
  /** Where notes go that a link starts. */
  notebookId?: string;
  /** Tells the page that an answer has changed. */
  refresh: (id: string) => void;
}

/** No item has this id, so refreshing it asks again only about the titles that named nothing. */
const ANY_TITLE = '';

/** Answers the editor and the slides about what a note links to, and keeps the answers fresh. */
export function useContentHost({ draft, place, notebookId, refresh }: Needs): ContentHost {
  const { t } = useTranslation();
  const toast = useToast();
  const { core, fileAccess } = useSession();
  const missingNote = useMissingNote(notebookId);
  const { attempt } = useAttempt();
  const { notes, attachments, sharing } = core;
  // Notes that were asked about, files that had yet to settle, and ids that may turn out to be either:
  // in a live note a link arrives before what it links to. Others need no watching.
  const [watched] = useState(() => ({
    notes: new Set<string>(),
    files: new Set<string>(),
    unknown: new Set<string>(),
  }));

  const onChanged = useEffectEvent((ids: Iterable<string>) => [...ids].forEach(refresh));
  useEffect(() => {
    const stops = [
      core.onChange(({ itemIds, topics }) => {
        onChanged([...watched.notes].filter((id) => itemIds.has(id)));
        if (topics.has('files')) onChanged(watched.files);
        if (topics.has('files') || topics.has('note')) onChanged(watched.unknown);
      }),
      attachments.subscribe(() =>
        onChanged([...watched.files].filter((id) => id in attachments.getActivity().moved)),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [core, attachments, watched]);

  const findFile = async (target: ItemTarget) =>
    target.kind === 'id' ? (await attachments.describe([target.id]))[0] : undefined;
  async function findNote(target: ItemTarget) {
    if (target.kind === 'id') return (await notes.describe([target.id]))[0]?.id ?? null;
    const { noteId } = draft.getState();
    return target.title ? notes.findByTitle(target.title, noteId) : noteId;
  }

  async function stateOf({ id, localName, state, size, ...file }: Attachment): Promise<FileState> {
    if (localName) {
      watched.files.delete(id);
      return { state: 'ready', url: await fileAccess.url({ ...file, localName }) };
    }
    // Showing a file asks for it. If it cannot come now, a later sync brings it.
    if (!watched.files.has(id)) attachments.fetch(id).catch(log.failed('asking for a file'));
    watched.files.add(id);
    if (state === 'to-download')
      return {
        state: 'downloading',
        progress: (attachments.getActivity().moved[id] ?? 0) / (size || 1),
      };
    return { state: 'missing' };
  }

  async function resolve(target: ItemTarget): Promise<LinkedItem | null> {
    if (target.kind === 'title') {
      const note = await lookUp(target);
      if (!note) watched.unknown.add(ANY_TITLE);
      return note;
    }
    // Watched before it is looked up, since it may arrive meanwhile.
    watched.unknown.add(target.id);
    const item = await lookUp(target);
    if (item) watched.unknown.delete(target.id);
    return item;
  }

  async function lookUp(target: ItemTarget): Promise<LinkedItem | null> {
    const file = await findFile(target);
    if (file)
      return {
        kind: 'file',
        id: file.id,
        name: file.filename,
        mime: file.mime,
        size: fileSize(file.size),
        ...(await stateOf(file)),
      };
    const id = await findNote(target);
    if (!id) return null;
    watched.notes.add(id);
    const { title, body } = await notes.read(id);
    const { role } = await sharing.describe(id);
    return { kind: 'note', id, title, body, isReadOnly: role === 'read' };
  }

  async function open(target: ItemTarget) {
    const file = await findFile(target);
    if (file) return fileAccess.open(await attachments.fetch(file.id));
    const id =
      target.kind === 'id' ? target.id : ((await findNote(target)) ?? (await start(target.title)));
    if (id) followToNote(place, id, target.heading);
  }

  /** A link to a note that has yet to be written offers to start it, but in a note that someone shares by itself it means one of theirs. */
  async function start(title: string) {
    const { role, within } = await sharing.describe(draft.getState().noteId);
    if (role === 'owner' || (role === 'edit' && within)) return missingNote.offer(title);
    toast({ message: t('sharing.notShared', { title }) });
    return null;
  }

  async function follow(target: LinkTarget) {
    if (target.kind === 'url') await Linking.openURL(target.url);
    else if (target.kind === 'tag') showList({ tag: tagIdForName(target.name) });
    else await open(target);
  }

  return {
    resolve,
    openLink: (target) => attempt(() => follow(target), JSON.stringify(target)),
  };
}
