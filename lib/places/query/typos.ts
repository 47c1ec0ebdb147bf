import { distance } from 'fastest-levenshtein';
import type { Lexicon } from './lexicon';
import type { Term } from './term';

/** Evens out doubled letters, and those that Filipino spelling swaps freely. */
const soundOf = (phrase: string) =>
  phrase
    .replaceAll(' ', '')
    .replace(/c/g, 'k')
    .replace(/z/g, 's')
    .replace(/y/g, 'i')
    .replace(/(.)\1+/g, '$1');

const consonantsOf = (sound: string) => sound.replace(/[aeiou]/g, '');

function swapsNeighbours(typed: string, meant: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== meant[index]);
  return (
    meant ===
    typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2)
  );
}

/** A longer word can take more slips before it turns into some other word. */
function slipsBetween(typed: string, meant: string): number {
  if (typed === meant) return 0;
  const length = Math.max(typed.length, meant.length);
  const edits = distance(typed, meant);
  if (edits === 2 && length >= 4 && swapsNeighbours(typed, meant)) return 1;
  if (edits === 2 && length >= 9) return 2;
  if (edits !== 1 || length < 5) return Infinity;
  const isMild =
    typed.length < meant.length || consonantsOf(typed) === consonantsOf(meant);
  return length > 5 || isMild ? 1 : Infinity;
}

/** Finds the term that a misspelling is nearest to. Its first letter must be right. */
export function createSpeller(lexicon: Lexicon) {
  const byInitial = new Map<string | undefined, [string, Term][]>();
  for (const [phrase, term] of lexicon) {
    const sound = soundOf(phrase);
    if (!byInitial.has(sound[0])) byInitial.set(sound[0], []);
    byInitial.get(sound[0])?.push([sound, term]);
  }

  return (phrase: string): Term | undefined => {
    const typed = soundOf(phrase);
    const wordCount = phrase.split(' ').length;
    let nearest: Term | undefined;
    let fewest = Infinity;
    if (typed.length < 3) return undefined;
    for (const [sound, term] of byInitial.get(typed[0]) ?? []) {
      if (Math.abs(sound.length - typed.length) > 2) continue;
      const slips = slipsBetween(typed, sound);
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
