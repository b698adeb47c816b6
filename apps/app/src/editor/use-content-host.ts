import type { ContentHost, ItemTarget } from '@shn/editor/contract';
import { Linking } from 'react-native';
import { useCore } from '../core/hooks';
import { useAttempt } from '../core/use-attempt';
import { followToNote, type Place } from '../shell/places';

/** What the editor and the slides ask about the things that a note links to. */
export function useContentHost(place: Place, notebookId?: string): ContentHost {
  const [{ notes }, attempt] = [useCore(), useAttempt()];

  async function findNote(target: ItemTarget): Promise<string | undefined> {
    if (target.kind === 'title') return (await notes.findByTitle(target.title)) ?? undefined;
    return (await notes.describe([target.id]))[0]?.id;
  }

  return {
    async resolve(target) {
      const id = await findNote(target);
      if (!id) return null;
      const { title, body } = await notes.read(id);
      return { kind: 'note', id, title, body };
    },
    openLink: (target) =>
      attempt(async () => {
        if (target.kind === 'url') return Linking.openURL(target.url);
        // A link to a note that has yet to be written starts it.
        const id =
          (await findNote(target)) ??
          (target.kind === 'title'
            ? await notes.create({ title: target.title, notebookId })
            : target.id);
        followToNote(place, id);
      }),
  };
}
