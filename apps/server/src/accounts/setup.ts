import type { Db } from '../database/schema';
import { hashToken, newToken } from './tokens';

/** The secret in the link that a server without an operator prints. Any replica accepts it. */
export async function issueSetupCode(db: Db): Promise<string> {
  const code = newToken();
  await keep(db, code);
  return code;
}

/** Runs `action` if `code` is an issued one, which is spent unless `action` fails. */
export async function redeemSetupCode<T>(
  db: Db,
  code: string,
  action: () => Promise<T>,
): Promise<T | null> {
  const spending = db.deleteFrom('setup_codes').where('hash', '=', hashToken(code));
  if (!(await spending.executeTakeFirst()).numDeletedRows) return null;
  return action().catch(async (error: unknown) => {
    await keep(db, code);
    throw error;
  });
}

export async function endSetupCodes(db: Db): Promise<void> {
  await db.deleteFrom('setup_codes').execute();
}

async function keep(db: Db, code: string): Promise<void> {
  await db
    .insertInto('setup_codes')
    .values({ hash: hashToken(code) })
    .execute();
}
