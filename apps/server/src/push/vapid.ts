import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  sign,
  type KeyObject,
} from 'node:crypto';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';

const TOKEN_SECONDS = 3600;
const POINT_BYTES = 65;

/** Made on first use. Of replicas that make one at once, all keep the first. */
async function readKey(db: Db): Promise<KeyObject> {
  const stored = db.selectFrom('server_keys').select('pem').where('name', '=', 'push');
  if (!(await stored.executeTakeFirst())) {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    await db.insertInto('server_keys').ignore().values({ name: 'push', pem }).execute();
  }
  return createPrivateKey((await stored.executeTakeFirstOrThrow()).pem);
}

/** The bare curve point, as browsers want it. */
export async function readPublicKey(db: Db): Promise<string> {
  const der = createPublicKey(await readKey(db)).export({ type: 'spki', format: 'der' });
  return der.subarray(-POINT_BYTES).toString('base64url');
}

/** The Authorization header of RFC 8292, which shows a push service who is sending. */
export async function authorise({ db, now, config }: Context, endpoint: URL): Promise<string> {
  const exp = Math.floor(now().getTime() / 1000) + TOKEN_SECONDS;
  const claims = [
    { typ: 'JWT', alg: 'ES256' },
    { aud: endpoint.origin, exp, sub: config.SHN_PUBLIC_URL },
  ]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(claims), {
    key: await readKey(db),
    dsaEncoding: 'ieee-p1363',
  });
  return `vapid t=${claims}.${signature.toString('base64url')}, k=${await readPublicKey(db)}`;
}
