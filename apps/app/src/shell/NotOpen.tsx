import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Opening } from '../core/use-opening';
import { exportLog } from '../diagnostics/export-log';
import { describeError } from '../i18n/describe-error';
import { log } from '../platform/log';
import { Themed } from '../theme/theme';
import { EmptyState } from '../ui/EmptyState';
import { Pane } from '../ui/Pane';

interface Props {
  opening: Exclude<Opening, { phase: 'open' }>;
  retry: () => void;
}

/** What stands in for the app while its notes are not open in this tab. */
export function NotOpen({ opening, retry }: Props): ReactNode {
  const { t } = useTranslation();
  const { phase } = opening;
  return (
    <Themed scheme="system">
      <Pane>
        {(phase === 'insecure' || phase === 'waiting') && (
          <EmptyState
            icon={phase === 'insecure' ? 'lock' : 'tabs'}
            title={t(`opening.${phase}.title`)}
            advice={t(`opening.${phase}.advice`)}
          />
        )}
        {phase === 'failed' && (
          <EmptyState
            icon="alert"
            title={t('opening.failed')}
            advice={describeError(t, opening.error)}
            action={{ label: t('common.tryAgain'), onPress: retry }}
            alternative={{
              label: t('log.export'),
              onPress: () => void exportLog().catch(log.failed('exporting the log')),
            }}
          />
        )}
      </Pane>
    </Themed>
  );
}
