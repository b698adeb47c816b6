import type { RestoreReport } from '@shn/server';

/** What a restore kept of the present, and what it could not. */
export function describeRestore(report: RestoreReport): string {
  const about = (emails: string[], text: string) =>
    emails.length > 0 && `${text}: ${emails.join(', ')}`;
  const counting = (count: number, text: string) => count > 0 && `${text}: ${count}`;
  const lines = [
    'Restored. Devices upload what the backup lacks, and bring back the links and shares made since.',
    about(
      report.kept,
      'Kept the present passwords, second steps, sign-outs, disabled accounts and newer keyrings of',
    ),
    about(report.added, 'Kept the accounts made since the backup, without their notes'),
    about(report.deleted, 'Left out the accounts deleted since the backup'),
    counting(report.endedLinks, 'Public links that stay revoked'),
    counting(report.endedShares, 'Shares that stay ended'),
    about(
      report.unknown,
      "This data folder did not know these accounts. All their sessions have ended, and their passwords and second steps are the backup's, so repeat any change, disabling or deletion made since",
    ),
    about(
      report.disabled,
      'Disabled, since they may have been deleted; `shn admin enable` lets one in',
    ),
    about(report.replaced, "Replaced by the backup's account of the same address"),
    counting(
      report.shutNotes,
      'Notes whose links and shares stay shut until their owner has signed in and synced',
    ),
  ];
  return lines.filter(Boolean).join('\n');
}
