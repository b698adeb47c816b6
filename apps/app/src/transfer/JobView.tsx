import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { size } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { ImportReport } from './ImportReport';
import { useTransfers, type Job } from './job';

/** An import or export: about to start, under way, or over. */
export function JobView({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const transfers = useTransfers();
  if (job.state === 'imported') return <ImportReport summary={job.summary} />;
  const dismiss = (label: string) => ({ label, onPress: () => transfers.dismiss() });

  return (
    <Column width={size.settings}>
      {job.state === 'offered' && (
        <Banner
          icon="import"
          message={t('transfer.offer', { count: job.files.length, name: job.files[0]?.path ?? '' })}
          actions={[
            dismiss(t('common.cancel')),
            { label: t('transfer.import'), onPress: () => transfers.startImport(job.files) },
          ]}
        />
      )}
      {'cancel' in job && (
        <>
          <Banner
            icon={job.state === 'importing' ? 'import' : 'export'}
            message={t(`transfer.${job.state}`)}
            progress={job.progress}
            actions={[{ label: t('common.cancel'), onPress: job.cancel }]}
          />
          <Text variant="small" color="muted">
            {t('transfer.meanwhile')}
          </Text>
        </>
      )}
      {job.state === 'exported' && (
        <Banner
          icon="check"
          message={t('transfer.exported', { count: job.summary.notes })}
          actions={[dismiss(t('common.done'))]}
        />
      )}
      {job.state === 'exported' && job.summary.unreadable > 0 && (
        <Banner isError message={t('transfer.unreadable', { count: job.summary.unreadable })} />
      )}
      {job.state === 'failed' && (
        <Banner
          isError
          message={describeError(t, job.error)}
          actions={[dismiss(t('common.done'))]}
        />
      )}
    </Column>
  );
}
