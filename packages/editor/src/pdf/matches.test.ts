import { expect, test } from 'vitest';
import { matchesIn } from './matches';

/** A bar divides two runs of a line. */
function found(page: string, wanted: string): string[] {
  const runs = page
    .split(/(?<=\n)|\|/)
    .map((run) => ({ str: run.replace('\n', ''), hasEOL: run.endsWith('\n') }));
  return matchesIn(runs, wanted).map((parts) =>
    parts.map(({ run, from, to }) => runs[run]?.str.slice(from, to)).join('|'),
  );
}

test.each([
  ['Café and CAFE', 'cafe', ['Café', 'CAFE']],
  ['the ofﬁce', 'office', ['ofﬁce']],
  ['fer|ry tickets', 'ferry', ['fer|ry']],
  ['night\nferry', ' night  ferry', ['night|ferry']],
  ['time-\ntable', 'timetable', ['time-|table']],
  ['東京\n都', '京都', ['京|都']],
  ['😀 (a+b)', '(a+', ['(a+']],
  ['an other', 'another', []],
  ['anything', ' ', []],
])('in %j, %j finds %j', (page, wanted, matches) => {
  expect(found(page, wanted)).toEqual(matches);
});
