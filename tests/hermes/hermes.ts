import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import compiler from 'hermes-compiler/package.json' with { type: 'json' };
import type { Playback } from './guest/play';
import { parseValue, type Tape } from './guest/tape';

/** The path of the `hermes` program. No package has one that can run the bundle. */
export const HERMES = process.env.SHN_HERMES;
export const WITHOUT_HERMES = `SKIPPED for want of SHN_HERMES, the path of a hermes program of version ${compiler.version}`;

const run = promisify(execFile);

/** Plays tapes on Hermes. */
export class Hermes {
  private constructor(
    private readonly program: string,
    private readonly folder: string,
  ) {}

  /** Bundles the scenarios and all that they import, as a release for Android is bundled. */
  static async prepare(program: string): Promise<Hermes> {
    const { stdout } = await run(program, ['--version']);
    const version = /release version: (\S+)/.exec(stdout)?.[1];
    assert.equal(version, compiler.version, 'SHN_HERMES is not the version that React Native pins');

    const folder = await mkdtemp(join(tmpdir(), 'shn-hermes-'));
    const env = {
      ...process.env,
      ...{ NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      EXPO_OVERRIDE_METRO_CONFIG: resolve('tests/hermes/metro.config.cjs'),
    };
    const args = [
      ...['export:embed', '--platform', 'android', '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', resolve('tests/hermes/guest/main.ts')],
      ...['--bundle-output', join(folder, 'bundle.js')],
    ];
    await run(resolve('node_modules/.bin/expo'), args, { cwd: 'apps/app', env });
    return new Hermes(program, folder);
  }

  async play(tapes: Tape[]): Promise<Playback[]> {
    const [source, bytecode] = [join(this.folder, 'run.js'), join(this.folder, 'run.hbc')];
    const bundle = await readFile(join(this.folder, 'bundle.js'));
    await writeFile(source, [`var tapes = ${JSON.stringify(tapes)};\n`, bundle]);
    await run(this.program, ['-O', '-w', '-emit-binary', '-out', bytecode, source]);
    const { stdout } = await run(this.program, [bytecode], { maxBuffer: 2 ** 28 });
    return stdout
      .trim()
      .split('\n')
      .map((line) => parseValue(line) as Playback);
  }

  async close(): Promise<void> {
    await rm(this.folder, { recursive: true });
  }
}
