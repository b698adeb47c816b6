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

/** Makes a story up from a seed. */
export class Improviser implements Narrator {
  private readonly choices: Random;
  /** A stream of its own, so that a further id changes nobody's choices. */
  private readonly ids: Random;

  constructor(seed: number) {
    [this.choices, this.ids] = [new Random(seed), new Random(seed, 1)];
  }

  readonly startStep = (): void => undefined;
  readonly choose: Narrator['choose'] = (_topic, options) => this.choices.pick(options) ?? null;
  readonly chance: Narrator['chance'] = (_topic, percent) => this.choices.chance(percent);
  readonly uuid = (): string => this.ids.uuid();
}

/** Writes down what another narrator decides. */
export class Recorder implements Narrator {
  readonly story: Story = [];

  constructor(private readonly narrator: Narrator) {}

  startStep(): void {
    this.narrator.startStep();
    this.story.push({});
  }

  choose(topic: string, options: readonly Answer[]): Answer {
    return this.note(topic, this.narrator.choose(topic, options));
  }

  chance(topic: string, percent: number): boolean {
    return this.note(topic, this.narrator.chance(topic, percent));
  }

  uuid(): string {
    return this.note(IDS, this.narrator.uuid());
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
 * where it can no longer do what the story says, the replay fails rather than tell another. With
 * `isMending` it makes up the answers that do not fit instead.
 */
export class Replayer implements Narrator {
  private readonly steps: Story;
  private line = 0;
  private step: Step = {};
  private readonly spare = new Improviser(0);
  /** Thrown between steps, since within one the product may take it for a failure of the network. */
  private misfit: string | undefined;

  constructor(
    story: Story,
    private readonly isMending = false,
  ) {
    this.steps = structuredClone(story);
  }

  startStep(): void {
    for (const [topic, answers = []] of Object.entries(this.step)) {
      if (topic !== IDS && answers.some((answer) => answer !== false))
        this.misfit ??= `not all the answers under "${topic}" were asked for`;
    }
    if (this.misfit && !this.isMending)
      throw new Error(`The story no longer fits, on line ${this.line}: ${this.misfit}`);
    this.step = this.steps[this.line++] ?? {};
  }

  choose(topic: string, options: readonly Answer[]): Answer {
    const answer = this.step[topic]?.shift();
    if (answer !== undefined && options.includes(answer)) return answer;
    this.misfit ??= `"${topic}" is ${String(answer)}, and not one of ${[...new Set(options)].join()}`;
    return this.spare.choose(topic, options);
  }

  chance(topic: string): boolean {
    const answer = this.step[topic]?.shift() ?? false;
    if (typeof answer !== 'boolean') this.misfit ??= `"${topic}" needs a yes or a no`;
    return answer === true;
  }

  uuid(): string {
    return String(this.step[IDS]?.shift() ?? this.spare.uuid());
  }
}
