import { useCallback, useLayoutEffect, useRef } from 'react';

/** Always calls the newest `handler`, but never changes, so that memoised rows can hold it. */
export function useSteady<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
) {
  const newest = useRef(handler);
  useLayoutEffect(() => {
    newest.current = handler;
  });
  return useCallback((...args: Args) => newest.current(...args), []);
}
