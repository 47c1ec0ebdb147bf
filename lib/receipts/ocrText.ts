import { distance } from 'fastest-levenshtein';
import { sum } from '../money';
import { rankBy } from './ranking';

/** One way to read some print, and its chance of being the right one. */
export type Spelling = { text: string; chance: number };

/**
 * Print as the recognizer saw it. `text` is the likeliest of the `spellings`,
 * and `clarity` the mean certainty of its characters, from 0 to 1.
 */
export type OcrText = { text: string; clarity: number; spellings: Spelling[] };

/** Adds up the chances of equal texts, and scales them all to a sum of 1. */
export function ocrTextOf(spellings: Spelling[], clarity: number): OcrText {
  const whole = sum(spellings.map(({ chance }) => chance));
  const chances = new Map<string, number>();
  for (const { text, chance } of spellings)
    chances.set(text, (chances.get(text) ?? 0) + chance / whole);
  const ranked = rankBy(chances, ([, chance]) => chance).map(
    ([text, chance]) => ({ text, chance }),
  );
  return { text: ranked[0]?.text ?? '', clarity, spellings: ranked };
}

/**
 * Several readings of the same print as one. Clearer ones count for more, and so
 * do fuller ones, since faint letters are lost more often than invented.
 */
export function mergeOcrTexts(looks: OcrText[]): OcrText {
  return ocrTextOf(
    looks.flatMap(({ spellings, clarity, text: likeliest }) =>
      spellings.map(({ text, chance }) => ({
        text,
        chance:
          chance *
          (clarity + 0.01) ** 8 *
          1.2 ** likeliest.replace(/\W/g, '').length,
      })),
    ),
    Math.max(...looks.map(({ clarity }) => clarity)),
  );
}

const lettersAndDigits = (text: string) =>
  text.toLowerCase().replace(/[^a-z\d]/g, '');

/** From 0 to 1, by edit distance over letters and digits. */
export function similarity(one: string, other: string): number {
  const [a, b] = [lettersAndDigits(one), lettersAndDigits(other)];
  return 1 - distance(a, b) / Math.max(a.length, b.length, 1);
}
