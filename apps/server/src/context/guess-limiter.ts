import { LIMITS } from '@shn/protocol';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../http/api-error';

const { perAccount, perAddress, minutes } = LIMITS.guesses;

/** Limits wrong passwords, both against one account and from one address. Right ones are free. */
export class GuessLimiter {
  #perAccount = new RateLimiterMemory({ points: perAccount, duration: minutes * 60 });
  #perAddress = new RateLimiterMemory({ points: perAddress, duration: minutes * 60 });

  /** Runs `guess`, which gives nothing, or false, when it was wrong. */
  async attempt<T>(address: string, email: string, guess: () => Promise<T>): Promise<T> {
    // Charged first and refunded after, so that guesses made at once cannot outrun the count.
    try {
      await this.#perAddress.consume(address);
      await this.#perAccount.consume(email);
    } catch {
      throw new ApiError('rate-limited', 'Too many sign-in attempts; wait five minutes');
    }
    const result = await guess();
    if (result) {
      await this.#perAddress.reward(address);
      await this.#perAccount.reward(email);
    }
    return result;
  }
}
