import pMap from 'p-map';
import { logError } from '@/lib/log';

const AT_ONCE = 10;

/** Works through items a few at a time, so that a bad one holds up no other. Returns those that failed. */
export async function attemptEach<Item>(
  what: string,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<Item[]> {
  const failed: Item[] = [];
  const attempt = (item: Item) =>
    work(item).catch((error: unknown) => {
      logError(`Could not ${what}`, error);
      failed.push(item);
    });
  await pMap(items, attempt, { concurrency: AT_ONCE });
  return failed;
}

/** As `attemptEach`, but ends by throwing with the ids of those that failed. */
export async function finishEach<Item extends { id: string }>(
  what: string,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const failed = await attemptEach(what, items, work);
  if (failed.length > 0)
    throw new Error(
      `Could not ${what}: ${failed.map(({ id }) => id).join(', ')}`,
    );
}
