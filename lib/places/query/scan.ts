import { isEverydayWord, lookUp, type Lexicon } from './lexicon';
import type { Meaning, Phrase, Term } from './term';

const LONGEST_PHRASE = 7;
const LONGEST_MISSPELT_PHRASE = 3;

type Speller = (words: string) => Phrase | undefined;

function fallbackMeaning(word: string): Meaning {
  if (/^[\d.]+$/.test(word)) return { role: 'number', value: Number(word) };
  if (/^\d/.test(word)) return { role: 'wish' };
  return { role: isEverydayWord(word) ? 'everyday' : 'unknown' };
}

/** Groups words into terms, the longest phrase first. */
export function scan(
  texts: string[],
  lexicon: Lexicon,
  respell?: Speller,
): Term[] {
  const words = texts.map((text, at) => ({ text, at }));
  const isUnknown = texts.map(
    (word) =>
      fallbackMeaning(word).role === 'unknown' && !lookUp(lexicon, word),
  );

  function phraseOf(start: number, end: number): Phrase | undefined {
    const phrase = texts.slice(start, end).join(' ');
    const mayBeTypo =
      end - start <= LONGEST_MISSPELT_PHRASE &&
      isUnknown.slice(start, end).includes(true) &&
      !phrase.includes(',');
    const known = lookUp(lexicon, phrase);
    const meant = !known && mayBeTypo ? respell?.(phrase) : undefined;
    // Only an unknown word can be the typo: "sa Las Piñas" is not SM Las Piñas.
    const isKept = (word: string, at: number) =>
      isUnknown[start + at] || meant?.text.includes(word);
    return known ?? (texts.slice(start, end).every(isKept) ? meant : undefined);
  }

  const terms: Term[] = [];
  for (let start = 0; start < texts.length;) {
    const text = texts[start] ?? '';
    let end = Math.min(start + LONGEST_PHRASE, texts.length);
    let phrase = phraseOf(start, end);
    while (!phrase && end > start + 1) phrase = phraseOf(start, --end);
    terms.push({
      ...(phrase ?? { ...fallbackMeaning(text), text }),
      words: words.slice(start, end),
    });
    start = end;
  }
  return terms;
}
