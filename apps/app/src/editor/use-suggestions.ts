import type { SuggestingHost } from '@shn/editor/contract';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { describeError } from '../i18n/describe-error';
import { useToast } from '../ui/toast';

/** Answers the editor about what could follow a `[[` or a `#` in this note. */
export function useSuggestions(noteId: string): SuggestingHost {
  const { t } = useTranslation();
  const toast = useToast();
  const { notes, links, tags } = useCore();
  return {
    async findNotes(typed) {
      const aliased = typed ? await links.suggestAliases(typed) : [];
      return [...(await notes.suggestTitles(typed)), ...aliased].filter(({ id }) => id !== noteId);
    },
    findTags: (typed) => tags.suggest(typed, noteId),
    nameBlock: (id, naming) =>
      links.nameBlock(id, naming).catch((error: unknown) => {
        toast({ message: describeError(t, error) });
      }),
  };
}
