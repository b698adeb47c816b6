import { EventEmitter } from 'node:events';

/** Published after an outage of the bus, during which any message may have been lost. */
export const GAP_TOPIC = 'gap';

/**
 * Carries messages to whoever subscribes to their topic, in the order that each publisher sent
 * them. Nothing is stored. This one serves a single process; `RedisBus` reaches every replica.
 */
export class Bus {
  #topics = new EventEmitter<Record<string, [string]>>().setMaxListeners(0);

  /** Subscribers in this process, the publisher among them, have heard it when this returns. */
  publish(topic: string, message: string): void {
    this.#topics.emit(topic, message);
  }

  /** Takes effect at once. Returns how to stop. */
  subscribe(topic: string, listener: (message: string) => void): () => void {
    this.#topics.on(topic, listener);
    return () => this.#topics.off(topic, listener);
  }

  isConnected(): boolean {
    return true;
  }

  close(): Promise<void> {
    this.#topics.removeAllListeners();
    return Promise.resolve();
  }
}
