import { unwrapWithPassword } from '@shn/crypto';
import { accountSchema, recoveryCodesSchema, totpOfferSchema } from '@shn/protocol';
import type { AccountSummary, TotpOffer, TotpSetup } from '@shn/protocol';
import { CoreError, type Ports } from '../../model';
import type { Store } from '../../store';
import type { Http } from '../../sync/server/http';
import { keepToken } from '../../sync/server/token';
import { connection, readKeyState, type KeyState } from '../../trust';

/** How the signed-in account is protected on its server. Needs a connection. */
export class AccountSecurity {
  constructor(
    private readonly server: () => Promise<Http>,
    private readonly store: Store,
    private readonly ports: Ports,
  ) {}

  async summary(): Promise<AccountSummary> {
    return (await this.server()).json('/account', accountSchema);
  }

  /** Signs out the account's other devices. The master password is another matter. */
  async changePassword(password: string, newPassword: string): Promise<void> {
    await refuseMasterPassword(this.ports, await this.store.read(readKeyState), newPassword);
    const server = await this.server();
    await server.send('/account/password', { method: 'PUT', json: { password, newPassword } });
    const account = await this.store.get(connection);
    if (account && server.token) await keepToken(this.ports, account, server.token, newPassword);
  }

  async signOutDevice(id: string): Promise<void> {
    await (await this.server()).send(`/sessions/${id}`, { method: 'DELETE' });
  }

  async offerTotp(): Promise<TotpOffer> {
    return (await this.server()).post('/account/totp/offer', totpOfferSchema);
  }

  /** Returns recovery codes, which cannot be shown again. */
  async enableTotp(json: TotpSetup): Promise<string[]> {
    const request = { method: 'PUT', json };
    return (await (await this.server()).json('/account/totp', recoveryCodesSchema, request))
      .recoveryCodes;
  }

  async disableTotp(password: string): Promise<void> {
    await (await this.server()).send('/account/totp/off', { method: 'POST', json: { password } });
  }
}

/** Call before a password goes to the server. */
export async function refuseMasterPassword(
  { crypto }: Ports,
  { trusted, isRequired }: KeyState,
  password: string,
): Promise<void> {
  if (trusted && isRequired && (await unwrapWithPassword(crypto, trusted, password)))
    throw new CoreError('same-password');
}
