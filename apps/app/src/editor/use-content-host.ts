import type { Attachment } from '@shn/core';
import type { ContentHost, FileState, ItemTarget, LinkedItem } from '@shn/editor/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useSession } from '../core/hooks';
import { fileSize } from '../i18n/numbers';
import { followToNote, type Place } from '../navigation/places';
import { log } from '../platform/log';

interface Needs {
  place: Place;
  /** Where notes go that a link starts. */
  notebookId?: string;
  /** Tells the page that an answer has changed. */
  refresh: (id: string) => void;
}

/** Answers the editor and the slides about what a note links to, and keeps the answers fresh. */
export function useContentHost({ place, notebookId, refresh }: Needs): ContentHost {
  const { core, fileAccess } = useSession();
  const { attempt } = useAttempt();
  const { notes, attachments } = core;
  // Notes that were asked about, and files that had yet to settle. Others need no watching.
  const [watched] = useState(() => ({ notes: new Set<string>(), files: new Set<string>() }));

  const onChanged = useEffectEvent((ids: Iterable<string>) => [...ids].forEach(refresh));
  useEffect(() => {
    const stops = [
      core.onChange(({ itemIds, topics }) => {
        onChanged([...watched.notes].filter((id) => itemIds.has(id)));
        if (topics.has('files')) onChanged(watched.files);
      }),
      attachments.subscribe(() =>
        onChanged([...watched.files].filter((id) => id in attachments.getActivity().moved)),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [core, attachments, watched]);

  const findFile = async (target: ItemTarget) =>
    target.kind === 'id' ? (await attachments.describe([target.id]))[0] : undefined;
  const findNote = async (target: ItemTarget) =>
    target.kind === 'title'
      ? notes.findByTitle(target.title)
      : ((await notes.describe([target.id]))[0]?.id ?? null);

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
    if (target.kind === 'id') watched.notes.add(target.id);
    if (!id) return null;
    watched.notes.add(id);
    const { title, body } = await notes.read(id);
    return { kind: 'note', id, title, body };
  }

  async function open(target: ItemTarget) {
    const file = await findFile(target);
    if (file) return fileAccess.open(await attachments.fetch(file.id));
    // A link to a note that has yet to be written starts it.
    const id =
      target.kind === 'id'
        ? target.id
        : ((await findNote(target)) ?? (await notes.create({ title: target.title, notebookId })));
    followToNote(place, id, target.heading);
  }

  return {
    resolve,
    openLink: (target) =>
      attempt(
        () => (target.kind === 'url' ? Linking.openURL(target.url) : open(target)),
        JSON.stringify(target),
      ),
  };
}
