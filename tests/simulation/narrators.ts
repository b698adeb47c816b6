import assert from 'node:assert/strict';
import { Random } from './random';
import type { Answer, Step, Story } from './story';

/** Decides all that is open in a story. */
export interface Narrator {
  startStep(): void;
  /** Gives one of the options, of which there is at least one. */
  choose(topic: string, options: readonly Answer[]): Answer;
  chance(topic: string, percent: number): boolean;
  uuid(): string;
}

const IDS = 'ids';

/** Makes a story up from a seed, and writes it down. */
export class Improviser implements Narrator {
  readonly story: Story = [];
  private readonly choices: Random;
  /** A stream of its own, so that a further id changes nobody's choices. */
  private readonly ids: Random;

  constructor(seed: number) {
    this.choices = new Random(seed);
    this.ids = new Random(seed, 1);
  }

  startStep(): void {
    this.story.push({});
  }

  choose(topic: string, options: readonly Answer[]): Answer {
    return this.note(topic, this.choices.pick(options) ?? null);
  }

  chance(topic: string, percent: number): boolean {
    return this.note(topic, this.choices.chance(percent));
  }

  uuid(): string {
    return this.note(IDS, this.ids.uuid());
  }

  private note<Given extends Answer>(topic: string, answer: Given): Given {
    const step = this.story.at(-1);
    assert(step);
    (step[topic] ??= []).push(answer);
    return answer;
  }
}

/**
 * Tells a saved story again. The product may take more or fewer ids and make further requests, but
 * where it can no longer do what the story says, the replay fails rather than tell another.
 */
export class Replayer implements Narrator {
  private readonly steps: Story;
  private line = 0;
  private step: Step = {};
  private readonly spareIds = new Random(0);
  /** Kept as well as thrown, since the product may take a throw for a failure of the network. */
  private misfit: Error | undefined;

  constructor(story: Story) {
    this.steps = structuredClone(story);
  }

  startStep(): void {
    for (const [topic, answers = []] of Object.entries(this.step)) {
      if (topic !== IDS && answers.some((answer) => answer !== false))
        this.refuse(`nothing asked for all the answers under "${topic}"`);
    }
    if (this.misfit) throw this.misfit;
    this.step = this.steps[this.line++] ?? {};
  }

  choose(topic: string, options: readonly Answer[]): Answer {
    const answer = this.step[topic]?.shift();
    if (answer !== undefined && options.includes(answer)) return answer;
    return this.refuse(`"${topic}" is ${String(answer)}, but must be one of ${options.join()}`);
  }

  chance(topic: string): boolean {
    const answer = this.step[topic]?.shift() ?? false;
    return typeof answer === 'boolean' ? answer : this.refuse(`"${topic}" needs a yes or a no`);
  }

  uuid(): string {
    return String(this.step[IDS]?.shift() ?? this.spareIds.uuid());
  }

  private refuse(reason: string): never {
    throw (this.misfit ??= new Error(`The story no longer fits, on line ${this.line}: ${reason}`));
  }
}
