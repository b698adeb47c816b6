import type { NoteDetails, NoteDraft } from '@shn/core';
import type { EditorMode } from '@shn/editor/contract';
import { LIMITS } from '@shn/protocol';
import { useLayoutEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { firstFocusOf } from '../editor/first-focus';
import { useTypography } from '../editor/typography';
import { useTextColumn } from '../editor/use-editor-options';
import { useRenaming } from '../links/use-renaming';
import type { Place } from '../navigation/places';
import { fitToText } from '../platform/fit-to-text';
import { isReadOnly } from '../sharing/is-read-only';
import { SharedBy } from '../sharing/SharedBy';
import { themedStyles, useTheme } from '../theme/theme';
import { space, type } from '../theme/tokens';
import { TodoBox } from '../todos/TodoBox';
import { Fold } from '../ui/Fold';
import { Text } from '../ui/Text';
import { useIsTextOnly } from '../workspace/hooks';
import { NoteFacts } from './NoteFacts';
import { NoteNotices } from './NoteNotices';
import { NotePlans } from './NotePlans';

interface Props {
  note: NoteDetails;
  draft: NoteDraft;
  place: Place;
  mode: EditorMode;
  words?: number;
  /** The text needs all the room, so the heading shows only while its title is being typed. */
  isCramped: boolean;
  /** The text has scrolled, so only the notices stay. */
  isFolded: boolean;
  /** Of the part that folds. */
  onHeight: (height: number) => void;
  onTitleDone: () => void;
}

/** Everything above a note's text, lined up with it. */
export function NoteHeading({
  note,
  draft,
  place,
  mode,
  words,
  isCramped,
  isFolded,
  onHeight,
  onTitleDone,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { measure, gutter } = useTextColumn();
  const titleType = useTypography().restyle(type.display);
  const hasDetails = !useIsTextOnly() && !isCramped;
  const [isTyping, setTyping] = useState(false);
  const renaming = useRenaming(draft);
  const title = useSyncExternalStore(draft.subscribe, () => draft.getState().text.title);
  const field = useRef<TextInput>(null);
  useLayoutEffect(
    () => fitToText(field.current),
    [title, titleType.fontSize, titleType.fontFamily],
  );

  const column = [
    styles.heading,
    { paddingHorizontal: gutter },
    mode !== 'split' && { maxWidth: measure + 2 * gutter },
  ];

  return (
    <>
      <View style={column}>
        <NoteNotices note={note} draft={draft} place={place} />
      </View>
      <Fold isFolded={isFolded && !isTyping} onHeight={onHeight}>
        <View style={column}>
          <View style={[styles.titleLine, isCramped && !isTyping && styles.hidden]}>
            {note.isTodo && (
              <TodoBox
                note={note}
                style={[
                  styles.box,
                  { marginTop: (titleType.lineHeight - type.display.lineHeight) / 2 },
                ]}
              />
            )}
            <TextInput
              ref={field}
              onLayout={() => fitToText(field.current)}
              aria-label={t('note.title')}
              placeholder={t('note.title')}
              placeholderTextColor={colors.muted}
              value={title}
              onChangeText={(text) => renaming.type(text.replace(/[\r\n]+/g, ' '))}
              onFocus={() => setTyping(true)}
              onBlur={() => {
                setTyping(false);
                renaming.finish();
              }}
              onSubmitEditing={onTitleDone}
              maxLength={LIMITS.titleLength}
              readOnly={isReadOnly(note)}
              autoFocus={firstFocusOf(note, draft, place) === 'title'}
              multiline
              // Blurring would close the keyboard before the text has taken the focus.
              submitBehavior="submit"
              // eslint-disable-next-line @typescript-eslint/no-deprecated -- The web knows only this name.
              blurOnSubmit
              enterKeyHint="next"
              style={[styles.title, titleType, { maxHeight: 3 * titleType.lineHeight + space.sm }]}
            />
          </View>
          {title.length >= LIMITS.titleLength && (
            <Text variant="caption" color="muted" role="status">
              {t('note.titleFull', { count: LIMITS.titleLength })}
            </Text>
          )}
          {hasDetails && <SharedBy id={note.id} />}
          {hasDetails && <NotePlans note={note} />}
          {hasDetails && <NoteFacts note={note} words={words} />}
        </View>
      </Fold>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { width: '100%', alignSelf: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start' },
  hidden: { display: 'none' },
  box: { marginStart: -space.md },
  title: {
    flex: 1,
    paddingHorizontal: 0,
    paddingVertical: space.xs,
    color: colors.text,
  },
}));
