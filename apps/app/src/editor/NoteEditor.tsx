import type { NoteDetails, NoteDraft } from '@shn/core';
import type { EditorMode } from '@shn/editor/contract';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../core/hooks';
import type { Place } from '../shell/places';
import { size } from '../theme/tokens';
import type { EditorHandle } from './bridge';
import { EditorSurface } from './EditorSurface';
import { useBodySync } from './use-body-sync';
import { useContentHost } from './use-content-host';
import { useContentOptions, useGutter } from './use-editor-options';

interface Props {
  note: NoteDetails;
  draft: NoteDraft;
  place: Place;
  mode: EditorMode;
  ref: Ref<EditorHandle>;
}

export function NoteEditor({ note, draft, place, mode, ref }: Props): ReactNode {
  const { notes } = useCore();
  const notebookId = note.notebook?.id;
  const options = {
    ...useContentOptions(),
    mode,
    readOnly: note.deletedAt !== null,
    plainSource: false,
    spellCheck: true,
    measure: size.measure,
    gutter: useGutter(),
  };
  return (
    <View style={styles.editor}>
      <EditorSurface
        ref={ref}
        options={options}
        {...useBodySync(draft)}
        {...useContentHost(place, notebookId)}
        findNotes={(typed) => notes.suggestTitles(typed)}
        createNote={async (title) => {
          await notes.create({ title, notebookId });
        }}
        onOverview={() => undefined}
        attachFile={() => Promise.resolve(null)}
        editDrawing={() => undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 } });
