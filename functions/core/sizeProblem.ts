import { LIMITS } from '@/lib/limits';

const UPLOAD_FIELDS = ['photo', 'photos', 'file'];

const figure = (count: number) => count.toLocaleString('en');

/**
 * The limit that a request is past, if any. It comes before every schema, since
 * tidying a text or walking a tree can take far longer than sending it did.
 */
export function sizeProblem(request: unknown): string | null {
  let values = 0;
  let characters = 0;

  function measure(value: unknown, depth: number, field = ''): string | null {
    if (depth > LIMITS.requestDepth)
      return `A request can be nested at most ${LIMITS.requestDepth} deep.`;
    if (++values > LIMITS.requestValues)
      return `A request can hold at most ${figure(LIMITS.requestValues)} values.`;
    if (typeof value === 'string' && !UPLOAD_FIELDS.includes(field)) {
      if (value.length > LIMITS.textCharacters)
        return `No text can be longer than ${figure(LIMITS.textCharacters)} characters.`;
      characters += value.length;
    }
    if (characters > LIMITS.requestCharacters)
      return `A request can hold at most ${figure(LIMITS.requestCharacters)} characters.`;
    if (typeof value !== 'object' || value === null) return null;

    const isList = Array.isArray(value);
    for (const key of isList ? value.keys() : Object.keys(value)) {
      const name = isList ? field : String(key);
      if (!isList) characters += name.length;
      const problem = measure(Reflect.get(value, key), depth + 1, name);
      if (problem) return problem;
    }
    return null;
  }

  return measure(request, 0);
}
