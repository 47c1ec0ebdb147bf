import { applyPatch } from '@/lib/patch';
import type { QueuedWrite } from '@/lib/queuedChange';
import { collectionOf, idOf, type Ref } from '@/lib/refs';

/** Under any parent an id is not enough to tell documents apart, so those carry their path. */
export type ReadDocument = {
  id: string;
  docPath?: string;
  at?: number;
  revision?: number;
};

export type ReadData = ReadDocument[] | ReadDocument | null;

export const locate = (ref: Ref, path: string): ReadDocument => ({
  id: idOf(path),
  ...(ref.kind === 'query' && ref.anyParent && { docPath: path }),
});

export const pathOf = (ref: Ref, { id, docPath }: ReadDocument) =>
  ref.kind === 'doc' ? ref.path : (docPath ?? `${ref.path}/${id}`);

/** Whether a read could hold this document. */
export function covers(ref: Ref, path: string): boolean {
  if (ref.kind === 'doc') return ref.path === path;
  return ref.anyParent
    ? ref.path === collectionOf(path)
    : `${ref.path}/${idOf(path)}` === path;
}

/** Null if the read says that it does not exist, and undefined if it does not say. */
export const findIn = (ref: Ref, data: ReadData | undefined, path: string) =>
  Array.isArray(data) ? data.find((each) => pathOf(ref, each) === path) : data;

/** A read's data as it will be once the server has this write. */
export function overlay(
  ref: Ref,
  data: ReadData,
  { path, fields, at }: QueuedWrite,
): ReadData {
  const before = findIn(ref, data, path);
  const after = { ...applyPatch(before, fields), ...locate(ref, path), at };
  if (!Array.isArray(data)) return after;
  return before
    ? data.map((each) => (each === before ? after : each))
    : [...data, after];
}
