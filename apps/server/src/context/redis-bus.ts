import { Redis } from 'ioredis';
import { randomUUID } from 'node:crypto';
import { Bus, GAP_TOPIC } from './bus';
import type { Log } from './log';

/** One channel for every topic, so that a new subscriber never has to wait for Redis. */
const CHANNEL = 'self-hosted-notes';

type Envelope = [replica: string, topic: string, message: string];

/** Reaches other replicas through Redis or Valkey. While that is down, it serves this one alone. */
export class RedisBus extends Bus {
  #replica = randomUUID();
  #sender: Redis;
  #receiver: Redis;

  private constructor(url: string, log: Log) {
    super();
    const options = { lazyConnect: true, enableOfflineQueue: false, autoResubscribe: false };
    this.#sender = new Redis(url, options);
    this.#receiver = new Redis(url, options);
    const report = (err: unknown) => log.warn({ err }, 'Redis cannot be reached');
    const announceGap = () => this.publish(GAP_TOPIC, '');

    this.#sender.on('error', report).on('ready', announceGap);
    this.#receiver.on('error', report).on('ready', () => {
      this.#receiver.subscribe(CHANNEL).then(announceGap, report);
    });
    this.#receiver.on('message', (_channel: string, json: string) => {
      try {
        const [replica, topic, message] = JSON.parse(json) as Envelope;
        if (replica !== this.#replica) super.publish(topic, message);
      } catch (err) {
        log.error({ err }, 'A message from another replica was dropped');
      }
    });
  }

  static async connect(url: string, log: Log): Promise<RedisBus> {
    const bus = new RedisBus(url, log);
    try {
      await Promise.all([bus.#sender.connect(), bus.#receiver.connect()]);
      return bus;
    } catch (cause) {
      await bus.close();
      throw new Error('Cannot connect to SHN_REDIS_URL', { cause });
    }
  }

  override publish(topic: string, message: string): void {
    super.publish(topic, message);
    const envelope: Envelope = [this.#replica, topic, message];
    // The gap is announced once the connection is back.
    this.#sender.publish(CHANNEL, JSON.stringify(envelope)).catch(() => undefined);
  }

  override isConnected(): boolean {
    return this.#sender.status === 'ready' && this.#receiver.status === 'ready';
  }

  override async close(): Promise<void> {
    // Waits for what was published last, which matters to a command that exits at once.
    await this.#sender.quit().catch(() => undefined);
    this.#sender.disconnect();
    this.#receiver.disconnect();
    return super.close();
  }
}
