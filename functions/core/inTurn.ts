const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs work that shares a key one at a time in this process. Transactions that
 * contend for a document abort and back off for seconds; waiting takes milliseconds.
 */
export async function inTurn<R>(key: string, work: () => Promise<R>) {
  const turn = Promise.resolve(lastInLine.get(key)).then(work, work);
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) lastInLine.delete(key);
  }
}
