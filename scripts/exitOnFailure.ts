import { Refusal } from '@/lib/refusal';

/** A refusal is something that the person can fix, so it prints with no stack trace. */
export function exitOnFailure(error: unknown): never {
  console.error(error instanceof Refusal ? error.message : error);
  process.exit(1);
}
