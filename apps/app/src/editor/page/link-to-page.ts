import type { EditorHost } from '@shn/editor/contract';
import { TextReceiver, type TextUpdate } from '@shn/editor/text-changes';
import { decodeFromPage, scriptFor, type ToApp, type ToPage } from './messages';

/** What the link needs of a web view. */
export interface PageView {
  injectJavaScript(script: string): void;
  requestFocus(): void;
  /** The page has started over, and knows nothing of what it was told. */
  onRestarted(): void;
  /** A function that the page called has thrown. The page is told too. */
  onFailure?(error: unknown): void;
}

type Props = Record<string, unknown>;

const isSame = (a: unknown, b: unknown) =>
  a === b || (typeof a === typeof b && JSON.stringify(a) === JSON.stringify(b));

/** The app's end of the bridge, for one life of one page. */
export class LinkToPage {
  private stage: 'loading' | 'listening' | 'ready' | 'closed' = 'loading';
  private props: Props = {};
  private readonly waiting: ToPage[] = [];
  private text: TextReceiver | undefined;

  constructor(private readonly view: PageView) {}

  setProps(props: object): void {
    const before = this.props;
    this.props = props as Props;
    if (this.stage !== 'loading') this.sendProps(before);
  }

  /** Calls a method of the page's handle, once the page is ready. */
  call(method: string, args: unknown[]): void {
    if (this.stage === 'ready') this.send({ kind: 'call', method, args });
    else this.waiting.push({ kind: 'call', method, args });
  }

  /** Nothing passes from here on, so a late message cannot undo what the next page was given. */
  close(): void {
    this.stage = 'closed';
  }

  receive(data: string): void {
    const message = decodeFromPage(data);
    if (!message || this.stage === 'closed') return;
    switch (message.kind) {
      case 'listening':
        if (this.stage === 'loading') {
          this.stage = 'listening';
          this.sendProps({});
        } else this.view.onRestarted();
        break;
      case 'ready':
        this.stage = 'ready';
        for (const call of this.waiting.splice(0)) this.send(call);
        break;
      case 'call':
        if (this.text && message.textVersion !== this.text.version)
          this.send({ kind: 'out-of-step', textVersion: message.textVersion });
        void this.answer(message);
        break;
      case 'text':
        this.takeText(message.update, message.offerId);
        break;
      case 'focused':
        this.view.requestFocus();
    }
  }

  private takeText(update: TextUpdate, offerId?: number): void {
    const host = this.props as unknown as EditorHost;
    const body = this.text?.apply(update) ?? null;
    if (body === null) this.send({ kind: 'out-of-step', textVersion: update.version });
    else if (offerId === undefined) host.onChange(body);
    else host.onFollow(offerId, body);
  }

  private async answer({ id, name, args }: ToApp & { kind: 'call' }): Promise<void> {
    try {
      const result = await (this.props[name] as (...args: unknown[]) => unknown)(...args);
      if (name === 'load') this.text ??= new TextReceiver(result as string);
      this.send({ kind: 'answer', id, result });
    } catch (error) {
      this.view.onFailure?.(error);
      this.send({ kind: 'answer', id, failure: String(error) });
    }
  }

  private sendProps(known: Props): void {
    const changed = Object.entries(this.props)
      .filter(([name, value]) => !isSame(value, known[name]))
      .map(([name, value]) =>
        typeof value === 'function' ? { name, isFunction: true as const } : { name, value },
      );
    if (changed.length > 0) this.send({ kind: 'props', changed });
  }

  private send(message: ToPage): void {
    if (this.stage !== 'closed') this.view.injectJavaScript(scriptFor(message));
  }
}
