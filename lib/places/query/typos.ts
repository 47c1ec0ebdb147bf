import { distance } from 'fastest-levenshtein';
import { pushUnder } from '../pushUnder';
import { phrasesOf } from './lexicon';
import { hasRole, type Phrase } from './term';

const SHORTEST_TYPO = 4;

/** Below this length, one slip too often makes another word: "picky" is not "pricy". */
const ONE_SLIP_FROM = 7;
const TWO_SLIPS_FROM = 9;

/** Short, but asked for so often that a near miss is most likely one of them. */
const OFTEN_ASKED = new Set(
  phrasesOf(`makati, manila, taguig, malate, ermita, quiapo, banawe, quezon, morato, pasig, pasay,
    cubao, korean, french, indian, pinoy, vegan, halal, gluten, ramen, sushi, steak, sisig, pizza,
    dimsum, paella, lechon, burger, coffee, cheap, budget, sosyal`),
);

/** Evens out doubled letters, and those that Filipino spelling swaps freely. */
const soundOf = (letters: string) =>
  letters
    .replace(/c/g, 'k')
    .replace(/z/g, 's')
    .replace(/y/g, 'i')
    .replace(/(.)\1+/g, '$1');

const consonantsOf = (letters: string) => letters.replace(/[aeiou]/g, '');

function swapsNeighbours(typed: string, meant: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== meant[index]);
  return (
    meant ===
    typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2)
  );
}

type Spelling = { letters: string; sound: string };

function spellingOf(phrase: string): Spelling {
  const letters = phrase.replaceAll(' ', '');
  return { letters, sound: soundOf(letters) };
}

/** Infinite where it is more likely another word than a slip. */
function slipsBetween(
  { letters: typed, sound }: Spelling,
  meant: Spelling,
  term: Phrase,
): number {
  if (sound === meant.sound) return 0;
  const { letters } = meant;
  if (Math.abs(typed.length - letters.length) > 2) return Infinity;
  const edits = distance(typed, letters);
  if (edits === 2 && swapsNeighbours(typed, letters)) return 1;
  if (edits === 2) {
    const isLong =
      letters.length >= TWO_SLIPS_FROM && letters.startsWith(typed.slice(0, 3));
    return isLong && hasRole(term, 'area', 'cuisine', 'dish', 'diet')
      ? 2
      : Infinity;
  }
  if (edits !== 1) return Infinity;
  const isMild =
    letters.length > 5 ||
    typed.length !== letters.length ||
    consonantsOf(typed) === consonantsOf(letters);
  return letters.length >= ONE_SLIP_FROM || (isMild && OFTEN_ASKED.has(letters))
    ? 1
    : Infinity;
}

/** Finds the term that a misspelling is nearest to. Its first letter must sound right. */
export function createSpeller(vocabulary: Map<string, Phrase>) {
  const byInitial = new Map<string | undefined, [Spelling, Phrase][]>();
  for (const [phrase, term] of vocabulary) {
    // Filler goes unmentioned, so a wrong guess at it would hide a word: "PICC" is not "pick".
    if (hasRole(term, 'filler', 'glue') && phrase.length <= SHORTEST_TYPO)
      continue;
    const spelling = spellingOf(phrase);
    pushUnder(byInitial, spelling.sound[0], [spelling, term]);
  }

  return (phrase: string): Phrase | undefined => {
    if (phrase.length < SHORTEST_TYPO) return undefined;
    const typed = spellingOf(phrase);
    const wordCount = phrase.split(' ').length;
    let nearest: Phrase | undefined;
    let fewest = Infinity;
    for (const [meant, term] of byInitial.get(typed.sound[0]) ?? []) {
      const slips = slipsBetween(typed, meant, term);
      // A whole extra word is no slip: "chinse o" must leave its "o".
      if (
        slips < fewest &&
        (slips === 0 || term.text.split(' ').length >= wordCount)
      ) {
        nearest = term;
        fewest = slips;
      }
    }
    return nearest;
  };
}
