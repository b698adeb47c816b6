import type { Store } from '../../store';
import type { Keychain } from '../../trust';
import type { Http } from '../server/http';

export interface Progress {
  done: number;
  total: number;
}

/** What each step of a sync works with. */
export interface SyncRun {
  store: Store;
  server: Http;
  /** The server and email address, as the user gave them. */
  account: string;
  keychain: Keychain;
  /** Hears of work that takes more than one request. */
  report: (progress: Progress) => void;
  /** Runs once the device is up to date; what it writes is sent in the same run. */
  tidyUp: (serverTime: Date, distrustsServer: boolean) => Promise<void>;
}
