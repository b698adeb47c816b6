import { nameKey } from '../../model';
import { SEARCH_FILTERS, tokenise, type SearchFilter } from './query';

export interface Completion {
  label: string;
  /** The whole query, once this is chosen. */
  text: string;
}

const MOST_COMPLETIONS = 12;
const PERIODS = ['today', 'yesterday', '7d', '30d', '1y'];

/** Ways to finish the filter that `typed` ends in. After a space, that is every filter. */
export function completeQuery(
  typed: string,
  names: Record<'notebook' | 'tag', string[]>,
): Completion[] {
  const last = tokenise(typed).find(({ to }) => to === typed.length);
  const before = typed.slice(0, last?.from) + (last?.isNegated ? '-' : '');
  const key = nameKey(last?.text ?? '');
  const filter = last?.filter;
  if (!filter) {
    const filters = SEARCH_FILTERS.filter((name) => name.startsWith(key));
    return filters.map((name) => ({ label: `${name}:`, text: `${before}${name}:` }));
  }

  const values: Record<SearchFilter, string[]> = {
    ...names,
    type: ['todo', 'note', 'daily'],
    done: ['no', 'yes'],
    created: PERIODS,
    updated: PERIODS,
  };
  return [...new Set(values[filter])]
    .filter((value) => nameKey(value).includes(key))
    .slice(0, MOST_COMPLETIONS)
    .map((value) => ({
      label: value,
      text: `${before}${filter}:${/\s/.test(value) ? `"${value}"` : value} `,
    }));
}
