import type { Ports } from '../../model';
import type { Store } from '../../store';
import type { Attachments } from '../attachments/attachments';

/** What `@shn/core/transfer` needs of a core. It is loaded on demand, so it is no part of one. */
export interface TransferContext {
  store: Store;
  attachments: Attachments;
  ports: Ports;
}
