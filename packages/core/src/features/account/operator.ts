import { accountListSchema, upkeepSchema } from '@shn/protocol';
import type {
  AccountChange,
  AccountCreation,
  AccountSummary,
  DailyJob,
  Upkeep,
} from '@shn/protocol';
import type { Http } from '../../sync/server/http';

/** An operator's hold on a server. */
export class Operator {
  constructor(
    private readonly server: Http,
    /** The session was made for this alone, and is not the one that the device syncs with. */
    readonly isTemporary: boolean,
  ) {}

  accounts(): Promise<AccountSummary[]> {
    return this.server.json('/admin/accounts', accountListSchema);
  }

  async createAccount(json: AccountCreation): Promise<void> {
    await this.server.send('/admin/accounts', { method: 'POST', json });
  }

  async changeAccount(id: string, json: AccountChange): Promise<void> {
    await this.server.send(`/admin/accounts/${id}`, { method: 'PUT', json });
  }

  async deleteAccount(id: string): Promise<void> {
    await this.server.send(`/admin/accounts/${id}`, { method: 'DELETE' });
  }

  async signOutDevice(accountId: string, id: string): Promise<void> {
    await this.server.send(`/admin/accounts/${accountId}/sessions/${id}`, { method: 'DELETE' });
  }

  upkeep(): Promise<Upkeep> {
    return this.server.json('/admin/upkeep', upkeepSchema);
  }

  async runJob(kind: DailyJob): Promise<void> {
    await this.server.send('/admin/jobs', { method: 'POST', json: { kind } });
  }

  async close(): Promise<void> {
    if (this.isTemporary) await this.server.send('/sessions/current', { method: 'DELETE' });
  }
}
