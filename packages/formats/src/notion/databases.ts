import Papa from 'papaparse';
import { groupBy } from '../collections';
import { link, table } from '../markdown/write';
import { cellToMarkdown, type PageContent } from './pages';

export interface Database {
  columns: string[];
  rows: string[][];
}

type RowPage = PageContent & { id: string };

/** Bounds the work where thousands of rows share a title, or have none. */
const NAMESAKES_COMPARED = 50;

export function parseDatabase(csv: string): Database {
  const { data } = Papa.parse<string[]>(csv.replace(/\n$/, ''), { delimiter: ',' });
  const [columns = [], ...rows] = data;
  // Only with a single column is an empty line a row.
  const isRow = (row: string[]) => columns.length === 1 || row.length > 1 || !!row[0]?.trim();
  return { columns: columns.map((name) => name.trim()), rows: rows.filter(isRow) };
}

export const titleKey = (title: string): string => title.replace(/\s+/g, ' ').trim() || 'Untitled';

/**
 * A table whose first column links to the rows' pages. A CSV has no ids, so a row is matched by
 * title among `ownPages`, and then by its other values. A linked view has no pages of its own, and
 * finds them with `pageElsewhere`.
 */
export function databaseTable(
  { columns, rows }: Database,
  ownPages: RowPage[],
  pageElsewhere: (title: string) => RowPage | undefined,
): string {
  const unmatched = groupBy(ownPages, ({ title }) => titleKey(title));
  const takePage = (row: string[]) => {
    const title = titleKey(row[0] ?? '');
    const namesakes = unmatched.get(title);
    if (!namesakes) return pageElsewhere(title);
    const scores = namesakes
      .slice(0, NAMESAKES_COMPARED)
      .map(({ properties }) =>
        properties.reduce(
          (score, { name, text }) => score + (row[columns.indexOf(name)]?.trim() === text ? 1 : -1),
          0,
        ),
      );
    return namesakes.splice(scores.indexOf(Math.max(...scores)), 1)[0];
  };
  const lines = rows.map((row) => {
    const [page, cells] = [takePage(row), row.map(cellToMarkdown)];
    return page ? [link(titleKey(page.title), `:/${page.id}`), ...cells.slice(1)] : cells;
  });
  return columns.length > 0 ? table([columns.map(cellToMarkdown), ...lines]) : '';
}
