import type { TotpOffer, TotpSetup } from '@shn/protocol';
import { randomBytes } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../context/context';
import { ApiError } from '../http/api-error';
import { spendTotpStep, updateUser, type User } from '../tables/users';
import { hashToken } from './tokens';

export const TOTP_OFF = { totp_secret: null, totp_step: null, recovery_hashes: null };

const RECOVERY_CODES = 10;

/** Stores nothing: the secret counts only once a code made from it comes back. */
export function offerTotp(email: string): TotpOffer {
  const totp = new TOTP({ issuer: 'Self Hosted Notes', label: email, secret: new Secret() });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Returns the recovery codes, of which only hashes are kept. */
export async function enableTotp(
  { db, now }: Context,
  userId: string,
  { secret, otp }: TotpSetup,
): Promise<string[]> {
  const step = stepOf(secret, bare(otp), now());
  if (step === null) throw wrongCode();
  const codes = Array.from({ length: RECOVERY_CODES }, () =>
    randomBytes(10)
      .toString('hex')
      .replace(/.{5}(?!$)/g, '$&-'),
  );
  const recovery_hashes = JSON.stringify(codes.map((code) => hashToken(bare(code))));
  await updateUser(db, userId, { totp_secret: secret, totp_step: step, recovery_hashes });
  return codes;
}

/** Whether `otp` is a good code or recovery code. Each works once, even if sent twice at once. */
export async function spendCode({ db, now }: Context, user: User, otp: string): Promise<boolean> {
  const step = stepOf(user.totp_secret ?? '', bare(otp), now());
  if (step !== null) return spendTotpStep(db, user.id, step);

  const [hash, hashes] = [hashToken(bare(otp)), recoveryHashesOf(user)];
  if (!hashes.includes(hash)) return false;
  const rest = { recovery_hashes: JSON.stringify(hashes.filter((other) => other !== hash)) };
  return updateUser(db, user.id, rest, { recovery_hashes: user.recovery_hashes });
}

export function recoveryHashesOf({ recovery_hashes }: User): string[] {
  return JSON.parse(recovery_hashes ?? '[]') as string[];
}

export function wrongCode(): ApiError {
  return new ApiError('wrong-code', 'That code is wrong, or has been used');
}

function bare(code: string): string {
  return code.replace(/[\s-]/g, '').toLowerCase();
}

/** The 30-second step that the code belongs to, allowing for a clock that is one step off. */
function stepOf(secret: string, token: string, time: Date): number | null {
  if (!/^\d{6}$/.test(token)) return null;
  const [totp, timestamp] = [new TOTP({ secret }), time.getTime()];
  const offset = totp.validate({ token, timestamp, window: 1 });
  return offset === null ? null : totp.counter({ timestamp }) + offset;
}
