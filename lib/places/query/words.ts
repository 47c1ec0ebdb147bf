/** Lower case, with no accents or apostrophes. */
const fold = (text: string) =>
  text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();

/** The words of a name, however it is punctuated. */
export const nameWords = (name: string): string[] =>
  fold(name)
    .replace(/&/g, ' and ')
    .match(/\p{L}+|\d+/gu) ?? [];

/** Shorthand, written out. In order: later rules rely on earlier ones. */
const SHORTHAND: [RegExp, string][] = [
  [/\b\d\d?[:.]\d\d(?!\d|\s?k\b)/g, ' '],
  [/(\d),(?=\d{3}(?!\d))/g, '$1'],
  [/(\d)k(\d)\b/g, '$1.$2k'],
  [/(\d) ?k\b/g, '$1 thousand '],
  [/₱|\bp(?=\d{3}|\d\S* thousand)/g, ' php '],
  [/\bw\/o(ut)?\b/g, ' without '],
  [/\bw\//g, ' with '],
  [/\/ ?(?=head|pax|person|tao|ulo|each|pp?\b)/g, ' per '],
  [/\b(\d\d?)\/(\d\d?)(\/\d+)?\b/g, ' '],
  [/(\d)[-–~](?= php|\d)/g, '$1 to '],
  [/\//g, ' or '],
  [/[&+]/g, ' and '],
  [/[<≤]/g, ' under '],
  [/[>≥]/g, ' above '],
  [/\b([a-z]|st[ao]?|mc|max)\./g, '$1 '],
  [/\.(?!\d)|[;!?()\n]| [-–—] /g, ','],
];

/** The words and numbers of a search. A comma stands for any pause. */
export function queryWords(text: string): string[] {
  const written = SHORTHAND.reduce(
    (soFar, [pattern, words]) => soFar.replace(pattern, words),
    fold(text),
  );
  return written.match(/\p{L}+|\d+(\.\d+)?|,/gu) ?? [];
}

/** The words that were typed with an apostrophe and an s. */
export const possessivesIn = (text: string) =>
  (text.match(/\p{L}+['’]s\b/giu) ?? []).map(fold);
