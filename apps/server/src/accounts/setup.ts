import type { Db } from '../database/schema';
import { hashToken, newToken } from './tokens';

/** The secret in the link that a server without an operator prints. Any replica accepts it. */
export class SetupCode {
  constructor(private readonly db: Db) {}

  async issue(): Promise<string> {
    const code = newToken();
    await this.#keep(hashToken(code));
    return code;
  }

  /** Runs `action` if `code` is an issued one, which is spent unless `action` fails. */
  async redeem<T>(code: string, action: () => Promise<T>): Promise<T | null> {
    const hash = hashToken(code);
    const taken = await this.db
      .deleteFrom('setup_codes')
      .where('hash', '=', hash)
      .executeTakeFirst();
    if (!taken.numDeletedRows) return null;
    try {
      return await action();
    } catch (error) {
      await this.#keep(hash);
      throw error;
    }
  }

  async #keep(hash: string): Promise<void> {
    await this.db.insertInto('setup_codes').values({ hash }).execute();
  }
}
