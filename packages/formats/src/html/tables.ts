import { isTag, type Element } from 'domhandler';
import { find, styleOf } from './dom';

const MAX_COLUMN_SPAN = 50;

function childrenNamed(parent: Element, ...names: string[]): Element[] {
  return parent.children.filter(isTag).filter(({ name }) => names.includes(name));
}

function rowsOf(table: Element): Element[][] {
  return childrenNamed(table, 'thead', 'tbody', 'tfoot', 'tr')
    .flatMap((part) => (part.name === 'tr' ? part : childrenNamed(part, 'tr')))
    .map((row) => childrenNamed(row, 'td', 'th'));
}

/** A table that frames a page, or holds what a Markdown cell cannot, is read as plain blocks. */
export function isLayoutTable(table: Element): boolean {
  const isTooRich = (element: Element) =>
    ['table', 'pre'].includes(element.name) || !!styleOf(element, 'en-codeblock');
  return !!find(table.children, isTooRich) || rowsOf(table).flat().length < 2;
}

/** Markdown cannot merge cells, so a merged one is followed by empty ones that keep columns aligned. */
export function cellsOf(table: Element, render: (cell: Element) => string): string[][] {
  const coveredUntilRow: number[] = [];
  return rowsOf(table).map((cells, rowIndex) => {
    const row: string[] = [];
    for (const cell of cells) {
      while ((coveredUntilRow[row.length] ?? 0) > rowIndex) row.push('');
      const columns = Math.min(Math.max(Number(cell.attribs.colspan) || 1, 1), MAX_COLUMN_SPAN);
      for (let column = 0; column < columns; column++) {
        coveredUntilRow[row.length] = rowIndex + (Number(cell.attribs.rowspan) || 1);
        row.push(column === 0 ? render(cell) : '');
      }
    }
    return row;
  });
}
