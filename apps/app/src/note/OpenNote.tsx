import { noteName, type NoteDetails, type NoteDraft } from '@shn/core';
import type { EditorCommand, Overview } from '@shn/editor/contract';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { menuGroup, useMenu, type MenuItem } from '../dialogs/menu';
import { NoteEditor } from '../editor/NoteEditor';
import type { EditorHandle } from '../editor/page/bridge';
import { Presentation } from '../editor/Presentation';
import { showAboutNote, showBoard, type Place } from '../navigation/places';
import { useMarkSeen } from '../sharing/use-mark-seen';
import { useIsWide } from '../theme/theme';
import { useExportItem } from '../transfer/use-export-item';
import { useIsTextOnly } from '../workspace/hooks';
import { TextOnlyBar } from '../workspace/TextOnlyBar';
import { NoteBar } from './NoteBar';
import { NoteHeading } from './NoteHeading';
import { useDetailsSheet } from './use-details-sheet';
import { useEditorMode } from './use-editor-mode';

interface Props {
  note: NoteDetails;
  draft: NoteDraft;
  place: Place;
}

/** Less height than this is left above a phone's keyboard, in landscape or on a small screen. */
const CRAMPED = 330;

export function OpenNote({ note, draft, place }: Props): ReactNode {
  const { t } = useTranslation();
  const menu = useMenu();
  const showDetails = useDetailsSheet();
  const exportItem = useExportItem();
  const editor = useRef<EditorHandle>(null);
  const [overview, setOverview] = useState<Overview>();
  const [isCramped, setCramped] = useState(false);
  const [headingHeight, setHeadingHeight] = useState<number>();
  const [isScrolledAway, setScrolledAway] = useState(false);
  const isWide = useIsWide();
  const isTextOnly = useIsTextOnly();
  const isFolded = isScrolledAway && !isWide;
  const mode = useEditorMode(note, draft);
  useMarkSeen(note);

  const listTools = (): MenuItem[] => {
    const title = noteName(draft.getState().text);
    const outline = (overview?.headings ?? []).map(({ text, level, position }) => ({
      label: text,
      depth: level - 1,
      run: () => editor.current?.reveal(position),
    }));
    // In a browser the menu is still closing, and then hands the focus back to its button.
    const afterMenu = (command: EditorCommand) => () =>
      setTimeout(() => editor.current?.run(command));
    const finding = menuGroup([
      mode !== 'preview' && {
        label: t('editor.find'),
        icon: 'search',
        run: afterMenu('find'),
      },
      mode !== 'preview' && {
        label: t('editor.labels.addField'),
        icon: 'add',
        run: afterMenu('field'),
      },
      outline.length > 0 && {
        label: t('editor.outline'),
        icon: 'outline',
        run: () => menu(t('editor.outline'), outline),
      },
    ]);
    const views = menuGroup([
      { label: t('editor.present'), icon: 'present', run: () => router.setParams({ slides: '1' }) },
      !note.deletedAt && {
        label: t('graph.local'),
        icon: 'graph',
        run: () => showAboutNote('/graph', place, note.id),
      },
      !note.deletedAt &&
        outline.length > 0 && {
          label: t('boards.open'),
          icon: 'board',
          run: () => showBoard({ id: note.id }),
        },
      !note.deletedAt && {
        label: t('history.title'),
        icon: 'history',
        run: () => showAboutNote('/history', place, note.id),
      },
      {
        label: t('note.details.title'),
        icon: 'details',
        run: () => showDetails(note, overview?.words ?? 0),
      },
    ]);
    const exports = menuGroup([
      { label: t('editor.pdf'), icon: 'pdf', run: () => editor.current?.preparePrint(title) },
      exportItem({ kind: 'note', id: note.id }, title || t('note.untitled')),
    ]);
    return [...finding, ...views, ...exports];
  };

  return (
    <View
      style={styles.note}
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < CRAMPED)}
    >
      {isTextOnly ? (
        <TextOnlyBar />
      ) : (
        <NoteBar
          {...{ note, draft, place, mode, listTools }}
          onShowStart={isFolded ? () => editor.current?.reveal(0) : undefined}
        />
      )}
      <NoteHeading
        {...{ note, draft, place, mode, isCramped, isFolded }}
        onHeight={setHeadingHeight}
        words={overview?.words}
        onTitleDone={() => editor.current?.focus()}
      />
      <NoteEditor
        {...{ note, draft, place, mode, editor }}
        headingHeight={isWide ? undefined : headingHeight}
        onOverview={setOverview}
        onScrolledAway={setScrolledAway}
      />
      {!!place.slides && (
        <Presentation
          draft={draft}
          place={place}
          close={() => router.setParams({ slides: undefined })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
