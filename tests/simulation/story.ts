import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

export type Answer = string | number | boolean | null;

/**
 * What was chosen in one step, in order, under each topic. Topics are apart so that a change in one,
 * such as a further request or id, leaves the answers of the others where they were.
 */
export type Step = Record<string, Answer[] | undefined>;

export type Story = Step[];

const FOLDER = 'tests/simulation/stories';
const EXTENSION = '.jsonl';

export const savedStories = (): string[] =>
  readdirSync(FOLDER).map((file) => basename(file, EXTENSION));

export function readStory(name: string): Story {
  const lines = readFileSync(join(FOLDER, name + EXTENSION), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => JSON.parse(line) as Step);
}

export function saveStory(name: string, story: Story): void {
  const lines = story.map((step) => `${JSON.stringify(withoutLastNoes(step))}\n`);
  writeFileSync(join(FOLDER, name + EXTENSION), lines.join(''));
}

/** A replay says no to any chance that it has no answer for. */
function withoutLastNoes(step: Step): Step {
  const trimmed = Object.entries(step).map(([topic, answers = []]) => {
    return [topic, answers.slice(0, answers.findLastIndex((it) => it !== false) + 1)] as const;
  });
  return Object.fromEntries(trimmed.filter(([, answers]) => answers.length > 0));
}
