import { termsOf, type NoteSummary } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Marked } from '../search/Marked';
import { size, space } from '../theme/tokens';
import { TodoBox } from '../todos/TodoBox';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { RowFacts, type RowSetting } from './RowFacts';
import { Thumbnail } from './Thumbnail';
import { UnseenMark } from './UnseenMark';

interface Props extends TouchableProps {
  /** Undefined while its page is loading. */
  note: NoteSummary | undefined;
  /** Undefined while not selecting. */
  isSelected?: boolean;
  /** The search whose result it is. */
  foundBy?: string;
  /** What the server holds of it is encrypted. */
  isEncrypted?: boolean;
  setting?: RowSetting;
}

const ROW_HEIGHT = 88;

export function NoteRow({
  note,
  isSelected,
  foundBy,
  isEncrypted,
  setting,
  isActive,
  ...touchable
}: Props): ReactNode {
  const { t } = useTranslation();
  if (!note) return <View style={styles.placeholder} />;

  const isSelecting = isSelected !== undefined;
  const isDone = note.isTodo && note.todoDone;
  return (
    <View style={styles.row}>
      <Touchable
        {...touchable}
        {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
        isActive={isSelected ?? isActive}
        style={[styles.note, (isSelecting || note.isTodo) && styles.indented]}
      >
        {isSelecting && (
          <View style={styles.mark}>
            <Icon
              name={isSelected ? 'selected' : 'unselected'}
              color={isSelected ? 'accent' : 'muted'}
            />
          </View>
        )}
        <View style={styles.text}>
          <View style={styles.heading}>
            <Text
              variant="strong"
              color={note.name && !isDone ? 'text' : 'muted'}
              numberOfLines={1}
              style={[styles.title, isDone && styles.done]}
            >
              {foundBy && note.name ? (
                <Marked text={note.name} terms={termsOf(foundBy)} />
              ) : (
                note.name || t('note.untitled')
              )}
            </Text>
            {/* The open note's mark would only blink with each change. */}
            {note.isUnseen && !isActive && <UnseenMark />}
          </View>
          {!!note.snippet && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {foundBy ? <Marked text={note.snippet} terms={termsOf(foundBy)} /> : note.snippet}
            </Text>
          )}
          <RowFacts {...{ note, setting, isEncrypted }} />
        </View>
        {note.pictureId && <Thumbnail fileId={note.pictureId} />}
      </Touchable>
      {note.isTodo && !isSelecting && <TodoBox note={note} style={styles.box} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: ROW_HEIGHT },
  row: { marginHorizontal: space.sm, marginBottom: 2 },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  text: { flex: 1, gap: 2 },
  indented: { paddingStart: size.target },
  mark: { position: 'absolute', start: space.md, top: space.md + 1 },
  box: { position: 'absolute', start: 0, top: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});
