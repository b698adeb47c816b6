import Constants from 'expo-constants';
import { log } from '../platform/log';
import { shareText } from '../platform/share-text';
import { describeSystem } from '../platform/system';

/** Shares the log under what a maintainer asks first. It is in English, as the log is. */
export async function exportLog(filename = 'notes-log.txt', ...sections: string[]): Promise<void> {
  const version = `Self Hosted Notes ${Constants.expoConfig?.version ?? ''}`;
  const heading = [version, describeSystem(), `Time: ${new Date().toISOString()}`].join('\n');
  await shareText(
    [heading, ...sections, `Log:\n${log.read() || 'empty\n'}`].join('\n\n'),
    filename,
  );
}
