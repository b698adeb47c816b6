import { accountSchema, recoveryCodesSchema, totpOfferSchema } from '@shn/protocol';
import type { AccountSummary, TotpOffer, TotpSetup } from '@shn/protocol';
import type { Http } from '../server/http';

/** How the signed-in account is protected on its server. Needs a connection. */
export class AccountSecurity {
  constructor(private readonly server: () => Promise<Http>) {}

  async summary(): Promise<AccountSummary> {
    return (await this.server()).json('/account', accountSchema);
  }

  /** Signs out the account's other devices. The master password is another matter. */
  async changePassword(password: string, newPassword: string): Promise<void> {
    const json = { password, newPassword };
    await (await this.server()).send('/account/password', { method: 'PUT', json });
  }

  async signOutDevice(id: string): Promise<void> {
    await (await this.server()).send(`/sessions/${id}`, { method: 'DELETE' });
  }

  async offerTotp(): Promise<TotpOffer> {
    return (await this.server()).json('/account/totp/offer', totpOfferSchema, { method: 'POST' });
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
