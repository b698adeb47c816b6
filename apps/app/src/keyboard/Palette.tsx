import { nameKey } from '@shn/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive } from '../core/hooks';
import type { MenuItem } from '../dialogs/menu';
import { SearchBox } from '../search/SearchBox';
import { size, space } from '../theme/tokens';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Keys } from './ShortcutList';

/** `keys` is spelled as CodeMirror does, such as `Mod-Shift-f`. */
export type Command = MenuItem & { keys?: string };

interface Props {
  commands: Command[];
  openNote: (id: string) => void;
  closeThen: (action: () => void) => void;
}

/** All of them fit, so the arrow keys never lead out of sight. */
const ROWS = 9;
const NOTE_ROWS = 5;
const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

/** Finds notes by title and commands by name. A leading > leaves the notes out. */
export function Palette({ commands, openNote, closeThen }: Props): ReactNode {
  const { t } = useTranslation();
  const { notes } = useCore();
  const { attemptAlways } = useAttempt();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState(0);

  const findNotes = async () => (typed.startsWith('>') ? [] : notes.suggestTitles(typed));
  const found = useLive(
    { key: ['titles', typed], topics: ['note'], read: findNotes },
    { keepPrevious: true },
  );
  const rowsWith = (titles: { id: string; title: string }[]): Command[] => {
    const words = nameKey(typed.replace(/^>/, '')).split(/\s+/);
    const matching = commands.filter(({ label }) =>
      words.every((word) => nameKey(label).includes(word)),
    );
    const noteRows = titles
      .slice(0, Math.max(NOTE_ROWS, ROWS - matching.length))
      .map(({ id, title }): Command => ({ label: title, icon: 'note', run: () => openNote(id) }));
    return [...noteRows, ...matching].slice(0, ROWS);
  };
  const rows = rowsWith(found ?? []);
  const choose = (command: Command | undefined) => {
    if (command) closeThen(() => attemptAlways(command.run));
  };

  return (
    <>
      <SearchBox
        label={t('keys.find')}
        autoFocus
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setChosen(0);
        }}
        onKeyPress={(event) => {
          const step = STEPS[event.nativeEvent.key];
          if (!step || rows.length === 0) return;
          event.preventDefault();
          setChosen((chosen + step + rows.length) % rows.length);
        }}
        // Enter may come before the rows have caught up with the last key.
        onSubmitEditing={() =>
          attemptAlways(async () => choose(rowsWith(await findNotes())[chosen]))
        }
      />
      <ScrollView role="menu" keyboardShouldPersistTaps="handled" style={styles.rows}>
        {rows.map((command, index) => (
          <Row
            key={index}
            role="menuitem"
            aria-label={command.label}
            label={command.label}
            icon={command.icon}
            isActive={index === chosen}
            trailing={command.keys && <Keys keys={command.keys} />}
            onPress={() => choose(command)}
          />
        ))}
        {rows.length === 0 && (
          <Text color="muted" style={styles.none}>
            {t('list.noResults')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flexBasis: ROWS * size.row, paddingHorizontal: space.sm },
  none: { padding: space.md },
});
