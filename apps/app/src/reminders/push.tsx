import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useConnection, useCore, useSettings } from '../core/hooks';
import { log } from '../platform/log';
import { notifications } from '../platform/notifications';
import { webPush } from '../platform/push';
import { SettingSwitch } from '../setting-rows/SettingSwitch';
import { useAlarms } from './queries';

const LONGEST_RETRY_MS = 10 * 60_000;

/** While the user wants it, keeps the server's list of times equal to the next reminders. */
export function useReminderPush(): void {
  const { push } = useCore().account;
  const connection = useConnection();
  const { pushReminders } = useSettings();
  const times = useAlarms()?.map(({ at }) => at);
  useQuery({
    queryKey: ['push', connection, times],
    enabled: pushReminders && !!times && connection?.isExpired === false,
    async queryFn() {
      const endpoint = await webPush?.subscribe(await push.serverKey());
      if (endpoint && times) await push.plan({ endpoint, times });
      return null;
    },
    gcTime: 0,
    throwOnError: false,
    retry: true,
    retryDelay: (failures) => Math.min(5000 * 2 ** failures, LONGEST_RETRY_MS),
  });
}

/** Shown only where it can work: in a browser with Web Push, connected to a server. */
export function PushSwitch(): ReactNode {
  const { push } = useCore().account;
  const connection = useConnection();
  const browser = webPush;
  if (!browser || !connection) return null;

  const mayChange = async (isTurningOn: boolean) => {
    if (isTurningOn) {
      await notifications.ask();
      await push.plan({ endpoint: await browser.subscribe(await push.serverKey()), times: [] });
    } else {
      await browser.unsubscribe();
      // A server that cannot be told now hears it from the push service.
      await push.cancel().catch(log.failed('cancelling pushed reminders'));
    }
    return true;
  };
  return <SettingSwitch name="pushReminders" mayChange={mayChange} />;
}
