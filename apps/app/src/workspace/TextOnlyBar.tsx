import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar } from '../ui/Bar';
import { IconButton } from '../ui/IconButton';
import { useWorkspace } from './hooks';

/** All that is left around a note while only its text is shown: the way back. */
export function TextOnlyBar(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  return (
    <Bar>
      <IconButton
        icon="textOnlyEnd"
        label={t('workspace.showAll')}
        onPress={() => workspace.update({ isTextOnly: false })}
      />
    </Bar>
  );
}
