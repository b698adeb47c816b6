import type { Operator } from '@shn/core';
import {
  DAILY_JOBS,
  type DailyJob,
  type JobKind,
  type JobStatus,
  type Upkeep,
} from '@shn/protocol';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../account/Fact';
import { useRefresh } from '../account/use-server-data';
import { useAttempt } from '../actions/use-attempt';
import { dateAndTime } from '../i18n/dates';
import { fileSize } from '../i18n/numbers';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

type Props = Upkeep & { operator: Operator };

export function Jobs(props: Props): ReactNode {
  const { t } = useTranslation();
  const describe = ({ isRunning, lastDoneAt, nextRunAt }: JobStatus) => {
    if (isRunning) return t('admin.jobs.running');
    const last = lastDoneAt
      ? t('admin.jobs.lastDone', { time: dateAndTime(lastDoneAt) })
      : t('admin.jobs.neverDone');
    return nextRunAt ? `${last}\n${t('admin.jobs.next', { time: dateAndTime(nextRunAt) })}` : last;
  };
  return props.jobs.map((job) => {
    const daily = DAILY_JOBS.find((kind) => kind === job.kind);
    return (
      <Fragment key={job.kind}>
        <Fact label={t(`admin.jobs.names.${job.kind as JobKind}`)} detail={describe(job)}>
          {daily && <RunButton {...props} job={daily} label={t('admin.jobs.run')} />}
        </Fact>
        {job.failures.map(({ at, error, willRetry }) => (
          <Banner
            key={at}
            isError
            message={t(willRetry ? 'admin.jobs.willRetry' : 'admin.jobs.gaveUp', {
              time: dateAndTime(at),
              error,
            })}
          />
        ))}
      </Fragment>
    );
  });
}

export function Backups(props: Props): ReactNode {
  const { t } = useTranslation();
  if (!props.backups) {
    return (
      <EmptyState
        icon="server"
        title={t('admin.backups.offTitle')}
        advice={t('admin.backups.offAdvice')}
      />
    );
  }
  const { folder, keep, files } = props.backups;
  return (
    <>
      <Text color="muted">{t('admin.backups.where', { count: keep, folder })}</Text>
      <Buttons>
        <RunButton {...props} job="backup" kind="primary" label={t('admin.backups.run')} />
      </Buttons>
      {files.length === 0 && <Text color="muted">{t('admin.backups.none')}</Text>}
      {files.map(({ name, bytes, madeAt }) => (
        <Fact key={name} label={dateAndTime(madeAt)} detail={name}>
          <Text color="muted">{fileSize(bytes)}</Text>
        </Fact>
      ))}
    </>
  );
}

function RunButton({
  operator,
  jobs,
  job,
  label,
  kind,
}: Props & Pick<ButtonProps, 'label' | 'kind'> & { job: DailyJob }) {
  const { attempt } = useAttempt();
  const refresh = useRefresh();
  const isBusy = jobs.some((status) => status.kind === job && status.isRunning);
  return (
    <Button
      label={label}
      kind={kind}
      isBusy={isBusy}
      onPress={() => attempt(() => operator.runJob(job).then(refresh))}
    />
  );
}
