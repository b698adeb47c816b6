import { pushKeySchema, type PushPlan } from '@shn/protocol';
import type { Http } from '../../sync/server/http';

/** Has the server wake this device for its reminders, by Web Push. */
export class ReminderPush {
  constructor(private readonly server: () => Promise<Http>) {}

  /** What a browser subscribes with. */
  async serverKey(): Promise<string> {
    return (await (await this.server()).json('/push/key', pushKeySchema)).publicKey;
  }

  /** Replaces the times that the server had for this device. */
  async plan(json: PushPlan): Promise<void> {
    await (await this.server()).send('/push', { method: 'PUT', json });
  }

  async cancel(): Promise<void> {
    await (await this.server()).send('/push', { method: 'DELETE' });
  }
}
