import { noteName, termsOf, type NoteDetails, type NoteDraft } from '@shn/core';
import type { EditorMode, Overview, TypingPlace } from '@shn/editor/contract';
import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { FileNotice } from '../attachments/FileNotice';
import { useAttach } from '../attachments/use-attach';
import { useCore } from '../core/hooks';
import { Backlinks } from '../links/Backlinks';
import { useMissingNote } from '../links/use-missing-note';
import type { Place } from '../navigation/places';
import { host } from '../platform/host';
import { log } from '../platform/log';
import { savePdf } from '../platform/pdf';
import { isReadOnly } from '../sharing/is-read-only';
import { useIsKeyboardUp } from '../ui/keyboard';
import { useHandler } from '../ui/use-handler';
import { useIsTextOnly, useWorkspace } from '../workspace/hooks';
import { DrawingCanvas } from './DrawingCanvas';
import { firstFocusOf } from './first-focus';
import type { EditorHandle } from './page/bridge';
import { Surface } from './page/Surface';
import { Presence } from './Presence';
import { KeyboardToolbar } from './toolbar/KeyboardToolbar';
import { MouseToolbar } from './toolbar/MouseToolbar';
import type { Tool } from './toolbar/tools';
import { useBodySync } from './use-body-sync';
import { useContentHost } from './use-content-host';
import { useDrawing } from './use-drawing';
import { useEditorOptions } from './use-editor-options';
import { useFileLinks } from './use-file-links';
import { useLiveSession, useLiveSync } from './use-live-session';
import { useSuggestions } from './use-suggestions';
import { useTrail } from './use-trail';
import { useViewer } from './use-viewer';

interface Props {
  note: NoteDetails;
  draft: NoteDraft;
  place: Place;
  mode: EditorMode;
  editor: RefObject<EditorHandle | null>;
  /** Given only where the heading should make way for the text. */
  headingHeight: number | undefined;
  onOverview: (overview: Overview) => void;
  onScrolledAway: (isAway: boolean) => void;
}

/** A note's text and its toolbar. */
export function NoteEditor({
  note,
  draft,
  place,
  mode,
  editor,
  headingHeight,
  onOverview,
  onScrolledAway,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { notes, attachments, settings } = useCore();
  const { attemptAlways } = useAttempt();
  const workspace = useWorkspace();
  const isTextOnly = useIsTextOnly();
  const attaching = useAttach();
  const [drawing, setDrawing] = useDrawing(note.id, !isReadOnly(note));
  const session = useLiveSession(draft);
  const notebookId = note.notebook?.id;
  const missingNote = useMissingNote(notebookId);
  const options = useEditorOptions(mode, isReadOnly(note));
  const bodySync = useBodySync(draft);
  const liveSync = useLiveSync(session, editor);
  const trail = useTrail(draft, { ...bodySync, ...liveSync });
  const fileLinks = useFileLinks(draft, editor);
  const suggestions = useSuggestions(note.id);
  const contentHost = useContentHost({
    draft,
    place,
    notebookId,
    refresh: (id) => editor.current?.refresh(id),
  });
  const [viewer, view] = useViewer(contentHost);
  useEffect(() => attachments.putFirst(note.id), [attachments, note.id]);
  // In a wide window, a link can lead to a heading of a note that is open already.
  useEffect(() => {
    if (place.heading) editor.current?.reveal(place.heading);
  }, [editor, place.heading]);
  const isResumed = host.hasMouse && !!place.resumed;
  useEffect(() => {
    if (isResumed) editor.current?.focus();
  }, [editor, isResumed]);
  // A new note that is left while a file is being copied into it only looks blank.
  const isCopying = attaching.copying !== null;
  useEffect(() => {
    if (isCopying) notes.keep(note.id).catch(log.failed('keeping a new note'));
  }, [notes, note.id, isCopying]);

  const [typingPlace, setTypingPlace] = useState<TypingPlace | null>(null);
  const touchTypingPlace = useIsKeyboardUp() && !host.hasMouse ? typingPlace : null;
  const stopTyping = useHandler(() => editor.current?.blur());
  const onTool = useHandler((tool: Tool, event?: GestureResponderEvent) => {
    if (tool === 'attachment') attaching.pick(fileLinks.link, event);
    else if (tool === 'drawing') setDrawing({ svg: '' });
    else editor.current?.run(tool);
  });

  return (
    <>
      <View style={styles.text}>
        {session !== undefined && (
          <Surface
            key={session?.documentId}
            page="editor"
            ref={editor}
            options={{
              ...options,
              headingHeight,
              searchTerms: termsOf(place.found ?? ''),
            }}
            heading={place.heading}
            position={place.found ? undefined : workspace.positionIn(note.id)}
            onPosition={(position) => workspace.rememberPosition(note.id, position)}
            {...{ ...bodySync, ...liveSync, ...trail, ...contentHost }}
            {...suggestions}
            createNote={async (title) => {
              await missingNote.create(title);
            }}
            onOverview={onOverview}
            onScrolledAway={onScrolledAway}
            onTypingPlace={setTypingPlace}
            onStart={() => {
              fileLinks.onStart();
              setTypingPlace(null);
              if (firstFocusOf(note, draft, place) === 'body') editor.current?.focus('end');
              else if (isResumed) editor.current?.focus();
            }}
            attach={(file) => fileLinks.watch(attaching.store(file))}
            insert={onTool}
            setFoldsTicked={(foldsTicked) => attemptAlways(() => settings.update({ foldsTicked }))}
            editDrawing={({ id, svg }) => setDrawing({ svg, replaces: id })}
            view={view}
            onPrintable={(result) =>
              attemptAlways(() => {
                if ('failure' in result) throw new Error(result.failure);
                return savePdf(result.html, noteName(draft.getState().text) || t('note.untitled'));
              })
            }
          />
        )}
      </View>
      {!touchTypingPlace && !isTextOnly && <Backlinks id={note.id} place={place} />}
      {session && <Presence session={session} />}
      <FileNotice note={note} copying={attaching.copying} />
      {host.hasMouse && mode !== 'preview' && !isTextOnly && <MouseToolbar onTool={onTool} />}
      {touchTypingPlace && (
        <KeyboardToolbar place={touchTypingPlace} onTool={onTool} onDone={stopTyping} />
      )}
      {viewer}
      {drawing && (
        <DrawingCanvas
          noteId={note.id}
          drawing={drawing}
          onSaved={(file) => fileLinks.link(file, drawing.replaces)}
          onClosed={() => setDrawing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
