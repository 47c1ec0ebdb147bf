import { idOf, type DocRef, type WithId } from '@/lib/refs';
import type { Tx } from './store';

type Write = {
  ref: DocRef<object>;
  how: 'set' | 'update' | 'delete';
  fields: object;
};

/**
 * Lets steps that each read and then write share a transaction, by holding the writes
 * until the end. Later reads see them, but a list is not searched again for new matches.
 */
export async function writeLast<R>(
  tx: Tx,
  work: (tx: Tx) => Promise<R>,
): Promise<R> {
  const writes = new Map<string, Write>();

  function asWritten<T>(path: string, stored: WithId<T> | null) {
    const write = writes.get(path);
    if (!write) return stored;
    if (write.how === 'delete') return null;
    return {
      ...(write.how === 'update' && stored),
      ...write.fields,
      id: idOf(path),
    } as WithId<T>;
  }

  function hold(
    how: Write['how'],
    { path }: DocRef<unknown>,
    fields: object = {},
  ) {
    const earlier = how === 'update' ? writes.get(path) : undefined;
    writes.set(path, {
      ref: { kind: 'doc', path },
      how: earlier?.how ?? how,
      fields: { ...earlier?.fields, ...fields },
    });
  }

  const result = await work({
    callerId: tx.callerId,
    get: async (ref) => asWritten(ref.path, await tx.get(ref)),
    async getAll(refs) {
      const stored = await tx.getAll(refs);
      return refs.map(({ path }, index) =>
        asWritten(path, stored[index] ?? null),
      );
    },
    list: async (ref) =>
      (await tx.list(ref))
        .map((each) => asWritten(`${ref.path}/${each.id}`, each))
        .filter((each) => each !== null),
    set: (ref, data) => hold('set', ref, data),
    update: (ref, fields) => hold('update', ref, fields as object),
    delete: (ref) => hold('delete', ref),
  });
  for (const { ref, how, fields } of writes.values())
    if (how === 'delete') tx.delete(ref);
    else if (how === 'set') tx.set(ref, fields);
    else tx.update(ref, fields);
  return result;
}
