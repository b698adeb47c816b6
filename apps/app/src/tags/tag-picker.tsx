import { nameKey, tagNameOf, type Tag } from '@shn/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { describeError } from '../i18n/describe-error';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';
import { TextField } from '../ui/TextField';
import { useTags } from './queries';
import { useTagChanges } from './use-tag-changes';

/** Typing narrows the list, so it never needs to be longer. */
const MOST_SHOWN = 50;

export function useTagPicker(): (noteIds: string[]) => void {
  const show = useShowDialog();
  const { t } = useTranslation();
  return (noteIds) =>
    void show({ title: t('tags.heading') }, (close) => (
      <TagPicker noteIds={noteIds} close={() => close()} />
    ));
}

function TagPicker({ noteIds, close }: { noteIds: string[]; close: () => void }): ReactNode {
  const { t } = useTranslation();
  const { tags } = useCore();
  const changes = useTagChanges();
  const all = useTags() ?? [];
  const [typed, setTyped] = useState('');
  const { attempt, error } = useAttempt({ isInline: true });
  const notes = useLive({
    key: ['tags of', noteIds],
    topics: ['tag', 'filing', 'note'],
    read: (core) => core.notes.describe(noteIds),
  });
  const markOf = (id: string) => {
    const tagged = notes?.filter((note) => note.tags.some((tag) => tag.id === id)).length;
    return !tagged ? 'unchecked' : tagged === notes.length ? 'checked' : 'partlyChecked';
  };

  // The notes' own tags lead, as do those typed since. A tick moves no row from under the finger.
  const [leading, setLeading] = useState<Set<string>>();
  if (notes && !leading)
    setLeading(new Set(notes.flatMap((note) => note.tags.map(({ title }) => nameKey(title)))));
  const leads = ({ title }: Tag) => Number(leading?.has(nameKey(title)) ?? false);

  const name = tagNameOf(typed);
  const key = nameKey(name);
  const matching = all
    .filter(({ title }) => nameKey(title).includes(key))
    .sort((a, b) => leads(b) - leads(a));
  const isNew = key !== '' && !matching.some(({ title }) => nameKey(title) === key);
  const change = (title: string, work: () => Promise<void>) =>
    attempt(() => {
      setTyped('');
      return work().catch((failure: unknown) => {
        setTyped(typed);
        throw failure;
      });
    }, title);
  const addTyped = (then?: () => void) => {
    setLeading(leading && new Set(leading).add(key));
    change(typed, () => tags.add(noteIds, typed).then(then));
  };

  const remove = async (tag: Pick<Tag, 'id' | 'title'>) => {
    const reach = await changes.askReach(tag, noteIds);
    const undo = reach && (await tags.remove(noteIds, tag.id, reach));
    if (!undo) return;
    // The sheet would cover Undo.
    close();
    changes.offerUndo(t('tags.removed', { title: tag.title }), undo);
  };

  return (
    <DialogForm submit={{ label: t('common.done'), onPress: name ? () => addTyped(close) : close }}>
      <TextField
        label={t('tags.name')}
        value={typed}
        error={error ? describeError(t, error) : undefined}
        onChangeText={setTyped}
        onSubmitEditing={() => addTyped()}
        submitBehavior="submit"
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- The web knows only this name.
        blurOnSubmit={false}
        autoCapitalize="none"
        autoFocus
      />
      <Rows>
        {isNew && (
          <Row icon="add" label={t('tags.create', { title: name })} onPress={() => addTyped()} />
        )}
        {matching.slice(0, MOST_SHOWN).map(({ id, title }) => {
          const mark = markOf(id);
          const isOn = mark === 'checked';
          return (
            <Row
              key={id}
              role="checkbox"
              aria-checked={mark === 'partlyChecked' ? 'mixed' : isOn}
              icon={mark}
              label={title}
              onPress={() =>
                change(title, () => (isOn ? remove({ id, title }) : tags.add(noteIds, title)))
              }
            />
          );
        })}
      </Rows>
    </DialogForm>
  );
}
