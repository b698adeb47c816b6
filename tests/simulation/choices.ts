import type { Narrator } from './narrators';
import type { Answer } from './story';

/** A value names itself; anything else is known by its place in its list. */
const plainName = (item: unknown, index: number): Answer =>
  item === null || typeof item === 'string' || typeof item === 'number' ? item : index;

/** How the simulation asks its narrator. */
export class Choices {
  constructor(
    private readonly narrator: Narrator,
    private readonly topic = 'user',
  ) {}

  about(topic: string): Choices {
    return new Choices(this.narrator, topic);
  }

  below(limit: number): number {
    return this.pick([...Array(limit).keys()]) ?? 0;
  }

  chance(percent: number): boolean {
    return this.narrator.chance(this.topic, percent);
  }

  /** The story knows the choice by `nameOf`, which must not depend on an id. */
  pick<Item>(
    items: readonly Item[],
    nameOf: (item: Item, index: number) => Answer = plainName,
  ): Item | undefined {
    if (items.length === 0) return undefined;
    const names = items.map(nameOf);
    return items[names.indexOf(this.narrator.choose(this.topic, names))];
  }

  pickByName<Item>(items: Record<string, Item>): Item | undefined {
    return this.pick(Object.entries(items), ([name]) => name)?.[1];
  }
}
