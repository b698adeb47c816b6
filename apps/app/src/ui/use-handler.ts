import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that keeps its identity, so that passing it down redraws no memoised row. */
export function useHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
