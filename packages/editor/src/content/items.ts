import type { ContentHost, ItemTarget, LinkedItem } from '../contract';

type Show = (item: LinkedItem | null) => Promise<void>;

interface Answer {
  target: ItemTarget;
  item: Promise<LinkedItem | null>;
}

/** The host's answers about notes and files, and the elements that show them. */
export class Items {
  private readonly answers = new Map<string, Answer>();
  private readonly slots = new WeakMap<Element, { answer: Answer; show: Show }>();

  constructor(private readonly host: ContentHost) {}

  /** Calls `show` with what `target` names, and again whenever `refresh` finds it changed. */
  async watch(slot: HTMLElement, target: ItemTarget, show: Show): Promise<void> {
    const key = target.kind === 'id' ? `id ${target.id}` : `title ${target.title}`;
    const answer = this.answers.get(key) ?? { target, item: this.ask(target) };
    this.answers.set(key, answer);
    let shown: string | undefined;
    const showIfChanged: Show = async (item) => {
      // Showing the same thing again would stop a recording that is playing.
      const next = JSON.stringify(item);
      if (next === shown) return;
      shown = next;
      await show(item);
    };
    this.slots.set(slot, { answer, show: showIfChanged });
    slot.dataset.watched = '';
    await showIfChanged(await answer.item);
  }

  async refresh(id: string, root: Element): Promise<void> {
    await Promise.all([...this.answers.values()].map((answer) => this.renew(answer, id, root)));
  }

  private async renew(answer: Answer, id: string, root: Element): Promise<void> {
    const before = await answer.item;
    // A title that named nothing may name this item now.
    const couldDiffer =
      answer.target.kind === 'id' ? answer.target.id === id : (before?.id ?? id) === id;
    if (!couldDiffer) return;
    const asked = (answer.item = this.ask(answer.target));
    const after = await asked;
    if (answer.item !== asked) return;
    const shown = [...root.querySelectorAll('[data-watched]')].flatMap(
      (slot) => this.slots.get(slot) ?? [],
    );
    await Promise.all(
      shown.filter((slot) => slot.answer === answer).map(({ show }) => show(after)),
    );
  }

  private ask(target: ItemTarget): Promise<LinkedItem | null> {
    return this.host.resolve(target).catch(() => null);
  }
}
