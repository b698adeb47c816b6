import type { ChildProcess } from 'node:child_process';
import { watch } from 'node:fs';
import { shn, type ServerProcess } from '../support/command';

/** Thrown when the work was over before the kill, so that only real kills are counted. */
class Missed extends Error {
  constructor(readonly busyMs: number) {
    super('The work ended first');
  }
}

/** Sends one SIGKILL, `delayMs` after its victim first writes to its folder. */
export class Killer {
  constructor(private readonly delayMs: number | null) {}

  /** Runs the command, and kills it. `serve` is ended once it has started. */
  async command(folder: string, args: string[], input?: string): Promise<void> {
    let victim: ChildProcess | undefined;
    const onStart = (child: ChildProcess) => {
      victim = child;
      if (args[0] === 'serve') child.stdout?.once('data', () => child.kill());
    };
    const busyMs = await this.during(
      folder,
      () => shn(args, { input, onStart }),
      () => victim?.kill('SIGKILL'),
    );
    if (victim?.signalCode !== 'SIGKILL') throw new Missed(busyMs);
  }

  /** Kills the server while `work` is using it. */
  async server(server: ServerProcess, work: () => Promise<unknown>): Promise<void> {
    const kills: Promise<unknown>[] = [];
    const kill = () => kills.push(server.stop('SIGKILL'));
    const busyMs = await this.during(server.dataFolder, work, kill);
    if ((await Promise.all(kills)).length === 0) throw new Missed(busyMs);
  }

  /** Resolves to the time from the folder's first change to its last. */
  private async during(folder: string, work: () => Promise<unknown>, kill: () => unknown) {
    let [first, last] = [0, 0];
    let timer: NodeJS.Timeout | undefined;
    const watcher = watch(folder, () => {
      last = performance.now();
      first ||= last;
      if (this.delayMs !== null) timer ??= setTimeout(kill, this.delayMs);
    });
    await work().finally(() => {
      watcher.close();
      clearTimeout(timer);
    });
    return last - first;
  }
}

export type Story = (killer: Killer) => Promise<void>;

const busyTimes = new Map<Story, number>();

/**
 * Tells a story whose kill comes at `fraction` of its work. The first telling only times that work,
 * and so does any in which the work was quicker than before.
 */
export async function tellWithKill(story: Story, fraction: number): Promise<void> {
  for (let telling = 1; ; telling++) {
    const busyMs = busyTimes.get(story);
    try {
      await story(new Killer(busyMs === undefined ? null : busyMs * fraction));
      return;
    } catch (error) {
      if (!(error instanceof Missed) || telling === 10) throw error;
      busyTimes.set(story, error.busyMs);
    }
  }
}
