import { TextSender, type TextUpdate } from '@shn/editor/text-changes';
import { encodeForApp, type ToApp, type ToPage } from './messages';

type Props = Record<string, unknown>;
export type Handle = Record<string, ((...args: unknown[]) => unknown) | undefined>;

/** These put the cursor in the text, which does not take the keyboard from a native field. */
const FOCUSING = ['focus', 'run'];

/** The page's end of the bridge. */
export class LinkToApp {
  private props: Props | undefined;
  private onProps: (() => void) | undefined;
  private handle: Handle = {};
  private text: TextSender | undefined;
  /** By the id of their calls, until the app has answered. */
  private readonly liveUpdates = new Map<number, unknown[]>();
  private lastId = 0;
  private readonly asked = new Map<number, (answer: ToPage & { kind: 'answer' }) => void>();

  constructor(private readonly postMessage: (message: string) => void) {}

  /** Undefined until the app has sent them. */
  readonly getProps = (): Props | undefined => this.props;
  readonly subscribe = (listener: () => void): (() => void) => {
    this.onProps = listener;
    return () => (this.onProps = undefined);
  };

  /** Call once the app's messages reach `receive`. */
  listen(): void {
    this.send({ kind: 'listening' });
  }

  /** The app holds its calls back until this. */
  takeCalls(handle: Handle): void {
    this.handle = handle;
    this.send({ kind: 'ready' });
  }

  readonly receive = (message: ToPage): void => {
    switch (message.kind) {
      case 'props':
        this.props = { ...this.props };
        for (const { name, value, isFunction } of message.changed)
          this.props[name] = isFunction ? this.functionFor(name) : value;
        this.onProps?.();
        break;
      case 'call':
        this.handle[message.method]?.(...message.args);
        if (FOCUSING.includes(message.method)) this.send({ kind: 'focused' });
        break;
      case 'answer':
        this.asked.get(message.id)?.(message);
        this.asked.delete(message.id);
        this.repeatLiveUpdatesBefore(message.id);
        break;
      case 'out-of-step':
        this.sendText(this.text?.repair(message.textVersion));
    }
  };

  private functionFor(name: string): unknown {
    switch (name) {
      case 'load':
        return async () => {
          const loaded = (await this.ask(name, [])) as string;
          this.text ??= new TextSender(loaded);
          return loaded;
        };
      case 'onChange':
        return (body: string) => this.sendText(this.text?.changeTo(body));
      case 'onFollow':
        return (offerId: number, body: string) => this.sendText(this.text?.changeTo(body), offerId);
      default:
        return (...args: unknown[]) => this.ask(name, args);
    }
  }

  private ask(name: string, args: unknown[]): Promise<unknown> {
    const id = ++this.lastId;
    if (name === 'onLiveUpdate') this.liveUpdates.set(id, args);
    return new Promise((resolve, reject) => {
      this.asked.set(id, ({ result, failure }) =>
        failure === undefined ? resolve(result) : reject(new Error(failure)),
      );
      this.send({ kind: 'call', id, name, args, textVersion: this.text?.version ?? 0 });
    });
  }

  /**
   * The app answers a live update at once, so one that a later answer has passed never arrived.
   * Yjs would hold back all that was typed after it, and takes a repeated update only once.
   */
  private repeatLiveUpdatesBefore(answeredId: number): void {
    for (const [id, args] of [...this.liveUpdates]) {
      if (id <= answeredId) this.liveUpdates.delete(id);
      if (id < answeredId) void this.ask('onLiveUpdate', args);
    }
  }

  private sendText(update: TextUpdate | null | undefined, offerId?: number): void {
    if (update) this.send({ kind: 'text', update, offerId });
  }

  private send(message: ToApp): void {
    this.postMessage(encodeForApp(message));
  }
}
