import { hashToken, newToken } from './tokens';

/** The secret in the link that a server without an operator prints when it starts. */
export class SetupCode {
  #hash: string | null = null;

  issue(): string {
    const code = newToken();
    this.#hash = hashToken(code);
    return code;
  }

  /** Runs `action` if `code` is the issued one, which is spent unless `action` fails. */
  async redeem<T>(code: string, action: () => Promise<T>): Promise<T | null> {
    const hash = this.#hash;
    if (hash !== hashToken(code)) return null;
    this.#hash = null;
    try {
      return await action();
    } catch (error) {
      this.#hash = hash;
      throw error;
    }
  }
}
