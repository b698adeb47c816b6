import type { Session, SignIn } from '@shn/protocol';
import type { Context } from '../context/context';
import { ApiError } from '../http/api-error';
import type { User } from '../tables/users';
import { createSession } from './sessions';
import { spendCode, wrongCode } from './totp';
import { identifyUser } from './users';

export async function signIn(context: Context, address: string, request: SignIn): Promise<Session> {
  const user = await checkPassword(context, address, request);
  if (user.is_disabled) throw new ApiError('account-disabled', 'This account has been disabled');
  if (user.totp_secret) {
    const { otp } = request;
    if (!otp) throw new ApiError('code-required', 'This account also needs a code, in `otp`');
    const isRight = await context.guesses.attempt(address, user.email, () =>
      spendCode(context, user, otp),
    );
    if (!isRight) throw wrongCode();
  }
  return createSession(context, user.id, request);
}

export async function checkPassword(
  context: Context,
  address: string,
  credentials: SignIn,
): Promise<User> {
  const user = await context.guesses.attempt(address, credentials.email, () =>
    identifyUser(context, credentials),
  );
  if (!user) throw new ApiError('wrong-credentials', 'Wrong email or password');
  return user;
}
