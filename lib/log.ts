import { ZodError } from 'zod/v3';

// Their messages speak of code. Any other may quote an address, a name or an amount.
const BUGS = [TypeError, RangeError, ReferenceError];

// A frame in V8 or Hermes, or else in Safari or Firefox.
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$|^\S*@\w+:\/\/.+:\d+:\d+$/;

function describe(error: unknown) {
  const code = (error as { code?: unknown } | null)?.code;
  if (!(error instanceof Error)) return { code };
  return {
    error: error.name,
    code,
    detail:
      error instanceof ZodError
        ? error.issues.slice(0, 5).map(({ path, code }) => `${path[0]} ${code}`)
        : BUGS.some((bug) => error instanceof bug)
          ? error.message
          : undefined,
    stack: error.stack?.split('\n').filter((line) => STACK_FRAME.test(line)),
  };
}

/**
 * Writes one line of JSON to the console, which Cloud Logging reads as an entry.
 * `message` is fixed words: it and the line hold nothing about a person.
 * `about` locates a damaged document, by ids and field names alone.
 */
export function logError(
  message: string,
  error?: unknown,
  about?: { path: string; problem: string },
): void {
  console.error(
    JSON.stringify({
      severity: 'ERROR',
      message,
      ...about,
      ...describe(error),
    }),
  );
}
