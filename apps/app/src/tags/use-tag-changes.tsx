import type { Reach, TagRename } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { useOfferUndo, type OfferUndo } from '../actions/use-offer-undo';
import { useCore } from '../core/hooks';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface TagChanges {
  /** Asks whether a change may edit other people's notes, if any has the tag in its text. Undefined is Cancel. */
  askReach(tag: { id: string; title: string }, noteIds?: string[]): Promise<Reach | undefined>;
  offerUndo: OfferUndo;
  /** Says so if two tags have become one, or text was edited, and offers Undo. */
  announceRename(renamed: TagRename | null, onUndone?: () => void): void;
}

export function useTagChanges(): TagChanges {
  const { t } = useTranslation();
  const { tags } = useCore();
  const show = useShowDialog();
  const offerUndo = useOfferUndo();

  return {
    offerUndo,
    async askReach({ id, title }, noteIds) {
      if ((await tags.countOthersNotes(id, noteIds)) === 0) return {};
      return show<Reach>({ title: t('tags.others.title') }, (close) => (
        <DialogForm
          submit={{ label: t('tags.others.edit'), onPress: () => close({ includesOthers: true }) }}
          onCancel={() => close()}
        >
          <Text color="muted">{t('tags.others.message', { title })}</Text>
          {noteIds?.length !== 1 && (
            <Button label={t('tags.others.skip')} onPress={() => close({})} />
          )}
        </DialogForm>
      ));
    },
    announceRename(renamed, onUndone) {
      if (!renamed || (!renamed.isMerge && renamed.editedNotes === 0)) return;
      const { from, into, isMerge, undo } = renamed;
      const message = t(isMerge ? 'tags.merged' : 'tags.renamed', { from, into });
      offerUndo(message, () => undo().then(onUndone));
    },
  };
}
