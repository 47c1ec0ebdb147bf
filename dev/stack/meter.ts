import type { Reader, Store, Tx } from '@/functions/core/store';

export type Usage = { reads: number; writes: number };

function meterReads(reader: Reader, usage: Usage): Reader {
  const counted = async <T>(
    reading: Promise<T>,
    charge: (found: T) => number,
  ) => {
    const found = await reading;
    usage.reads += charge(found);
    return found;
  };
  return {
    get: (ref) => counted(reader.get(ref), () => 1),
    getAll: (refs) => counted(reader.getAll(refs), () => refs.length),
    // An empty result is charged as one read.
    list: (ref) => counted(reader.list(ref), (found) => found.length || 1),
  };
}

/** A store that adds to `usage` what Firestore would charge for. A delete counts as a write. */
export function meterStore(store: Store, usage: Usage): Store {
  return {
    ...store,
    ...meterReads(store, usage),
    async transact(work) {
      let writes = 0;
      const counting =
        <Args extends unknown[]>(write: (...args: Args) => void) =>
        (...args: Args) => {
          writes++;
          write(...args);
        };
      const result = await store.transact((tx) => {
        writes = 0;
        const metered: Tx = {
          ...meterReads(tx, usage),
          set: counting(tx.set),
          update: counting(tx.update),
          delete: counting(tx.delete),
        };
        return work(metered);
      });
      usage.writes += writes;
      return result;
    },
  };
}
