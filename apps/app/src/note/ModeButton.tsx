import type { EditorMode } from '@shn/editor/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { IconButton } from '../ui/IconButton';

const MODES = ['edit', 'split', 'preview'] as const;

/** Shows which of the three modes the note is in, and offers the others. */
export function ModeButton({ mode }: { mode: EditorMode }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const menu = useMenu();
  const choices = MODES.map((editorMode) => ({
    label: t(`editor.modes.${editorMode}`),
    icon: editorMode,
    isChecked: editorMode === mode,
    run: () => settings.update({ editorMode }),
  }));
  return (
    <IconButton
      icon={mode}
      label={`${t('editor.mode')}: ${t(`editor.modes.${mode}`)}`}
      onPress={(event) => menu(t('editor.mode'), choices, event)}
    />
  );
}
