/** Telling a restaurant's name from the words around it. */
import type { Landmark } from '../landmarks';
import { markPossessedNames } from './compounds';
import { isEverydayWord, VOCABULARY } from './lexicon';
import { isFood } from './negation';
import { scan } from './scan';
import { hasRole, typedText, type Phrase, type Term } from './term';
import { createSpeller } from './typos';
import { nameWords, ownWords, possessivesIn, queryWords } from './words';

const LONGEST_NAME = 8;

type NamedPlace = { name: string; otherNames?: string[] };

const spellingsOf = ({ name, otherNames = [] }: NamedPlace) =>
  [name, ...otherNames].map((each) => nameWords(each).join(' '));

/** One everyday word, as "Mesa" or "Helm" is, is a name only where nothing else is asked. */
function isUnmistakable(text: string, isChain: boolean): boolean {
  if (!text.includes(' ')) return !isEverydayWord(text);
  const terms = scan(text.split(' '), VOCABULARY);
  return (
    terms.some((term) => hasRole(term, 'unknown')) ||
    (isChain && terms.length > 1)
  );
}

/** Splits searches into terms. The words of a landmark or a well-known name set no other filter. */
export function createScanner(
  wellKnown: (NamedPlace & { isChain?: boolean })[],
  landmarks: Landmark[],
) {
  const phrases = new Map<string, Phrase>(VOCABULARY);
  for (const value of landmarks)
    for (const text of spellingsOf(value))
      for (const words of [text, text.replaceAll(' ', '')])
        phrases.set(words, { role: 'landmark', value, text });
  // Before the names go in, since a guess at a name must say that it is one.
  const respell = createSpeller(phrases);
  for (const place of wellKnown)
    for (const text of spellingsOf(place))
      if (!phrases.has(text) && isUnmistakable(text, !!place.isChain))
        phrases.set(text, { role: 'name', value: place.name, text });

  return (text: string) =>
    markPossessedNames(
      scan(queryWords(text), phrases, respell),
      possessivesIn(text),
    );
}

export type Span = { start: number; end: number; text: string };

const isOutOfVocabulary = (term: Term) => hasRole(term, 'everyday', 'unknown');

/**
 * The runs of terms that could be a name, longest first. Each holds every word
 * that we do not know, so a name is never picked out of a longer story.
 */
export function spansOf(
  terms: Term[],
  isWholeName: (word: string) => boolean,
): Span[] {
  const spans: Span[] = [];
  for (let length = Math.min(LONGEST_NAME, terms.length); length > 0; length--)
    for (let start = 0, end = length; end <= terms.length; start++, end++) {
      const inside = terms.slice(start, end);
      const before = terms.slice(0, start);
      const outside = [...before, ...terms.slice(end)];
      const isUnknown = inside.some((term) => hasRole(term, 'unknown'));
      const lead = before.findLast((term) => !hasRole(term, 'glue', 'filler'));
      const text = typedText(inside);
      if (
        !outside.some(
          (term) => isOutOfVocabulary(term) || hasRole(term, 'name'),
        ) &&
        (isUnknown || !outside.some(isFood)) &&
        !hasRole(lead, 'with', 'for', 'we', 'not', 'refused', 'allergy') &&
        // Some place is called "Japanese Restaurant", and nobody who types that means it.
        (inside.some(isOutOfVocabulary) ||
          (terms.length === 1 && isWholeName(text)) ||
          !VOCABULARY.has(ownWords(text).join(' ')))
      )
        spans.push({ start, end, text: nameWords(text).join(' ') });
    }
  return spans;
}

export const replaceSpan = (
  terms: Term[],
  { start, end, text }: Span,
  role: 'name' | 'guess' | 'hint',
): Term[] => [
  ...terms.slice(0, start),
  {
    role,
    value: text,
    text,
    words: terms.slice(start, end).flatMap(({ words }) => words),
  },
  ...terms.slice(end),
];
