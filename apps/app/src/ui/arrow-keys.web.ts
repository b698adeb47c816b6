import type { KeyboardEvent } from 'react';
import type { ArrowKeys } from './arrow-keys-types';

const STEPS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

export const arrowKeys: ArrowKeys = {
  within: {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      const step = STEPS[event.key];
      if (!step || !(event.target instanceof HTMLElement) || !event.target.dataset.stop) return;
      event.preventDefault();
      // A list reuses its rows, so their order in the page says nothing.
      const rows = [...event.currentTarget.querySelectorAll<HTMLElement>('[data-stop]')]
        .map((row) => ({ row, top: row.getBoundingClientRect().top }))
        .sort((a, b) => a.top - b.top)
        .map(({ row }) => row);
      const next = rows[rows.indexOf(event.target) + step];
      next?.focus({ preventScroll: true });
      next?.scrollIntoView({ block: 'nearest' });
      if (next?.dataset.stop === 'opens') next.click();
    },
  },
  stop: (opens) => ({ dataSet: { stop: opens ? 'opens' : 'rests' } }),
};
