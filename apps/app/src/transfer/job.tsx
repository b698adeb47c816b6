import type {
  ExportFormat,
  ExportScope,
  ExportSummary,
  ImportSummary,
  Source,
} from '@shn/core/transfer';
import { router } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../core/hooks';
import { log } from '../platform/log';
import { pickers } from '../platform/pickers';
import { withTransferTools } from '../platform/transfer';
import type { PickedFile, TransferTools } from '../platform/types';
import { useToast } from '../ui/toast';

export type Outcome =
  | { state: 'imported'; summary: ImportSummary }
  | { state: 'exported'; summary: ExportSummary }
  | { state: 'failed'; error: unknown };

export type Job =
  | { state: 'importing' | 'exporting'; progress: number; cancel: () => void }
  /** Files that were dropped on the window, which may have been meant for a note. */
  | { state: 'offered'; files: PickedFile[] }
  | Outcome;

export interface Transfers {
  job: Job | null;
  startImport(files: PickedFile[], source?: Source): void;
  /** `name` is the file's, without its ending. */
  startExport(format: ExportFormat, scope: ExportScope, name: string): void;
  dismiss(): void;
}

interface Run {
  signal: AbortSignal;
  report: (progress: number) => void;
}

const FILE_KINDS = {
  jex: { ending: 'jex', mime: 'application/x-tar' },
  markdown: { ending: 'zip', mime: 'application/zip' },
};

const TransfersContext = createContext<Transfers | null>(null);

export function useTransfers(): Transfers {
  return use(TransfersContext) as Transfers;
}

/** Runs one import or export at a time, above the screens, so that the user can go on working. */
export function TransferHost({ children }: { children: ReactNode }): ReactNode {
  const { core, drafts } = useSession();
  const { t } = useTranslation();
  const toast = useToast();
  const [job, setJob] = useState<Job | null>(null);

  /** Shows the screen, and says whether a job can begin. */
  function isFree(): boolean {
    router.navigate('/transfer');
    const isBusy = job !== null && 'cancel' in job;
    if (isBusy) toast({ message: t('transfer.busy') });
    return !isBusy;
  }

  function start(
    state: 'importing' | 'exporting',
    work: (tools: TransferTools, run: Run) => Promise<Outcome>,
  ) {
    if (!isFree()) return;
    const controller = new AbortController();
    const report = (progress: number) =>
      setJob({ state, progress, cancel: () => controller.abort() });
    report(0);
    withTransferTools((tools) => work(tools, { signal: controller.signal, report })).then(
      setJob,
      (error: unknown) => {
        if (!controller.signal.aborted) log.failed('importing or exporting')(error);
        setJob(controller.signal.aborted ? null : { state: 'failed', error });
      },
    );
  }

  const offer = useEffectEvent((files: PickedFile[]) => {
    if (files.length > 0 && isFree()) setJob({ state: 'offered', files });
  });
  useEffect(() => pickers.onDrop?.(offer), []);

  const transfers: Transfers = {
    job,
    dismiss: () => setJob(null),
    startImport: (files, source) =>
      start('importing', async ({ importNotes, zips }, { signal, report }) => ({
        state: 'imported',
        summary: await importNotes(core, files, {
          zips,
          source,
          signal,
          onProgress: ({ fraction }) => report(fraction),
        }).finally(() => files.forEach((file) => file.discard?.())),
      })),
    startExport: (format, scope, name) =>
      start('exporting', async (tools, { signal, report }) => {
        await drafts.saveAll();
        const { ending, mime } = FILE_KINDS[format];
        const summary = await tools.deliver({ name: `${name}.${ending}`, mime }, (sink) =>
          tools.exportNotes(core, {
            format,
            scope,
            zips: tools.zips,
            sink,
            signal,
            onProgress: ({ done, total }) => report(done / total),
          }),
        );
        return { state: 'exported', summary };
      }),
  };
  return <TransfersContext value={transfers}>{children}</TransfersContext>;
}
