import { foldText } from '../../text';

const fold = (text: string) => foldText(text.replace(/['’‘`´]/g, ''));

/** The words of a name, however it is punctuated. */
export const nameWords = (name: string): string[] =>
  fold(name)
    .replace(/&/g, ' and ')
    .match(/\p{L}+|\d+/gu) ?? [];

const GENERIC = new Set([
  'the',
  'and',
  'restaurant',
  'resto',
  'eatery',
  'cafe',
]);

/** Without the words that any restaurant's name may have or lack, unless it has no others. */
export function ownWords(name: string): string[] {
  const words = nameWords(name);
  const own = words.filter((word) => !GENERIC.has(word));
  return own.length > 0 ? own : words;
}

/** Equal for "Wild Flour" and "the Wildflour restaurant". */
export const nameKeyOf = (name: string) => ownWords(name).join('');

/** Shorthand, written out. In order: later rules rely on earlier ones. */
const SHORTHAND: [RegExp, string][] = [
  [/\b24 ?[/x-] ?7\b/g, ' 24 hours '],
  [/\b(\d\d?)\.(\d\d)(?!\d|\s?k\b)/g, '$1:$2'],
  [/(\d),(?=\d{3}(?!\d))/g, '$1'],
  [/(\d)k(\d)\b/g, '$1.$2k'],
  [/(\d) ?k\b/g, '$1 thousand '],
  [/₱|\bp(?=\d{3}|\d\S* thousand)/g, ' php '],
  [/\bw\/o(ut)?\b/g, ' without '],
  [/\bw\//g, ' with '],
  [/\/ ?(?=head|pax|person|tao|ulo|each|pp?\b)/g, ' per '],
  [/(\d)[-–~](?= php|\d)/g, '$1 to '],
  [/(?<!\b\d\d?)\/|\/(?!\d)/g, ' or '],
  [/[&+]/g, ' and '],
  [/[<≤]/g, ' under '],
  [/[>≥]/g, ' above '],
  [/\b([a-z]|st[ao]?|mc|max)\./g, '$1 '],
  [/\.(?!\d)|[;!?()\n]| [-–—] /g, ','],
];

/** The words, numbers, times and dates of a search. A comma stands for any pause. */
export function queryWords(text: string): string[] {
  const written = SHORTHAND.reduce(
    (soFar, [pattern, words]) => soFar.replace(pattern, words),
    fold(text),
  );
  return written.match(/\p{L}+|\d\d?([:/]\d+)+|\d+(\.\d+)?|,/gu) ?? [];
}

/** The words that were typed with an apostrophe and an s. */
export const possessivesIn = (text: string) =>
  (text.match(/\p{L}+['’]s\b/giu) ?? []).map(fold);
