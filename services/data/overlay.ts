import { applyPatch, type Fields } from '@/lib/patch';
import type { QueuedWrite } from '@/lib/queuedChange';
import type { Ref } from '@/lib/refs';

export function splitPath(path: string) {
  const cut = path.lastIndexOf('/');
  return { collection: path.slice(0, cut), id: path.slice(cut + 1) };
}

export function covers(ref: Ref, path: string): boolean {
  return ref.path === (ref.kind === 'doc' ? path : splitPath(path).collection);
}

/** A read's data as it will be once the server has this change. */
export function overlay(data: unknown, write: QueuedWrite): unknown {
  const { id } = splitPath(write.path);
  const fields = { ...write.fields, at: write.at };
  if (!Array.isArray(data)) return applyPatch(data ?? { id }, fields);
  const documents: Fields[] = data.some((each) => each.id === id)
    ? data
    : [...data, { id }];
  return documents.map((each) =>
    each.id === id ? applyPatch(each, fields) : each,
  );
}
