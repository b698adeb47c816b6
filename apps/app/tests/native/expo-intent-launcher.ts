import type { IntentLauncherParams } from 'expo-intent-launcher';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { isContent, pathOf } from './documents';
import { phone } from './phone';

function view({ data = '', type: mimeType, flags = 0 }: IntentLauncherParams) {
  if (!isContent(data)) throw new Error('FileUriExposedException');
  if (!phone.hasViewer) throw new Error('ActivityNotFoundException');
  // Without the flag that grants it, the viewer opens and cannot read the file.
  if (flags & 1)
    phone.shared.push({ uri: pathToFileURL(pathOf(data)).href, mimeType, isViewed: true });
}

/** Without a package, the setting is a list of every app, in which the user gives up. */
function showAlarmSetting({ data }: IntentLauncherParams) {
  if (data === 'package:org.selfhostednotes.app') phone.allowsExactAlarms = true;
}

const ACTIVITIES: Record<string, (params: IntentLauncherParams) => void> = {
  'android.intent.action.VIEW': view,
  'android.settings.REQUEST_SCHEDULE_EXACT_ALARM': showAlarmSetting,
};

export async function startActivityAsync(
  action: string,
  params: IntentLauncherParams,
): Promise<void> {
  const activity = await Promise.resolve(Platform.OS === 'android' && ACTIVITIES[action]);
  if (!activity) throw new Error(`Nothing here handles ${action}`);
  activity(params);
}
