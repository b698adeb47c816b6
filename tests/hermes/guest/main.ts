// The bundle that Hermes runs. Its tapes are put in front of it.
import './globals.cjs';
import '../../../apps/app/src/without-eval';
import { play } from './play';
import { printValue, type Tape } from './tape';

declare const tapes: Tape[];
declare function print(line: string): void;

async function playAll() {
  for (const tape of tapes) print(printValue(await play(tape)));
}
void playAll();
