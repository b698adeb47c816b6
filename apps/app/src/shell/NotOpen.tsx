import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Opening } from '../core/use-opening';
import { exportLog } from '../diagnostics/export-log';
import { describeError } from '../i18n/describe-error';
import { speak } from '../i18n/speak';
import { log } from '../platform/log';
import { NoStorageError } from '../platform/no-storage';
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
  const hasNoStorage = opening.phase === 'failed' && opening.error instanceof NoStorageError;
  const phase = hasNoStorage ? 'noStorage' : opening.phase;
  const isRefused = phase === 'insecure' || phase === 'noStorage';
  useEffect(() => {
    // There are no settings to read a language from.
    if (isRefused) speak('system').catch(log.failed('loading a translation'));
  }, [isRefused]);
  return (
    <Themed scheme="system">
      <Pane>
        {(isRefused || phase === 'waiting') && (
          <EmptyState
            icon={isRefused ? 'lock' : 'tabs'}
            title={t(`opening.${phase}.title`)}
            advice={t(`opening.${phase}.advice`)}
          />
        )}
        {opening.phase === 'failed' && !hasNoStorage && (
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
