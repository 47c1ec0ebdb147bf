import { lookUp, type Lexicon } from './lexicon';
import type { Term } from './term';

const LONGEST_PHRASE = 6;
const LONGEST_MISSPELT_PHRASE = 3;

type Speller = (phrase: string) => Term | undefined;

const isNumeral = (word: string) => /^\d/.test(word);

/** Groups words into terms, the longest phrase first. */
export function scan(
  words: string[],
  lexicon: Lexicon,
  respell?: Speller,
): Term[] {
  const isStrange = words.map(
    (word) => !isNumeral(word) && !lookUp(lexicon, word),
  );

  function termOf(start: number, end: number): Term | undefined {
    const phrase = words.slice(start, end).join(' ');
    const mayBeTypo =
      end - start <= LONGEST_MISSPELT_PHRASE &&
      isStrange.slice(start, end).includes(true) &&
      !phrase.includes(',');
    return (
      lookUp(lexicon, phrase) ?? (mayBeTypo ? respell?.(phrase) : undefined)
    );
  }

  const terms: Term[] = [];
  for (let start = 0; start < words.length;) {
    const text = words[start] ?? '';
    let end = Math.min(start + LONGEST_PHRASE, words.length);
    let term = termOf(start, end);
    while (!term && end > start + 1) term = termOf(start, --end);
    // A copy, since one word may be refused in one place and wanted in another.
    if (term) terms.push({ ...term });
    else if (isNumeral(text))
      terms.push({ role: 'number', value: Number(text), text });
    else terms.push({ role: 'unknown', text });
    start = end;
  }
  return terms;
}
