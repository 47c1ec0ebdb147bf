import { z } from 'zod/v3';
import { parseDocument } from '@/lib/collections';
import { logError } from '@/lib/log';
import type { Ref } from '@/lib/refs';
import { locate, pathOf, type ReadData, type ReadDocument } from './overlay';
import { validEntries } from './storedJson';

/** Undefined if it fails its collection's schema. */
export function readDocument(
  ref: Ref,
  path: string,
  stored: unknown,
): ReadDocument | undefined {
  const { document, problem } = parseDocument<object>(path, stored);
  if (document) return Object.assign(document, locate(ref, path));
  logError('Dropped a malformed document', null, { path, problem });
}

const located = z
  .object({ id: z.string(), docPath: z.string().optional() })
  .passthrough();

/** What a device has saved of a read, less the documents that fail their schema. */
export function readSavedData(ref: Ref, data: unknown): ReadData | undefined {
  const read = (stored: unknown[]) =>
    validEntries(stored, located).flatMap(
      (each) => readDocument(ref, pathOf(ref, each), each) ?? [],
    );
  if (ref.kind === 'doc') return data === null ? null : read([data])[0];
  return Array.isArray(data) ? read(data) : undefined;
}
