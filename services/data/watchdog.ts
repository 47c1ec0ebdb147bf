const PATIENCE_MS = 8000;
const MOST_PATIENCE_MS = 120_000;

/** Calls `onStall` when an expected answer is overdue, and waits twice as long each time. */
export function createWatchdog<Key>(onStall: () => void) {
  const expected = new Set<Key>();
  let patience = PATIENCE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restart() {
    clearTimeout(timer);
    if (expected.size === 0) return;
    timer = setTimeout(() => {
      patience = Math.min(2 * patience, MOST_PATIENCE_MS);
      restart();
      onStall();
    }, patience);
  }

  return {
    expect(key: Key) {
      const wasIdle = expected.size === 0;
      expected.add(key);
      if (wasIdle) restart();
    },
    /** One answer shows that data is passing, so the others get their full time again. */
    settle(key: Key) {
      if (!expected.delete(key)) return;
      if (expected.size === 0) patience = PATIENCE_MS;
      restart();
    },
  };
}
