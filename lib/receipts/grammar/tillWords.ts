import { distance } from 'fastest-levenshtein';
import { sum } from '../../money';
import { VOCABULARY } from './vocabulary';

/** Letters that worn print or the recognizer confuses are made one letter. */
const fold = (text: string) =>
  text
    .replace(/[1ijt]/g, 'l')
    .replace(/[mh]/g, 'n')
    .replace(/[0q]/g, 'o')
    .replace(/u/g, 'v')
    .replace(/5/g, 's');

const TERMS = Object.entries(VOCABULARY).flatMap(([word, spellings]) =>
  spellings.split(' ').map((spelling) => ({
    word,
    spelling,
    folded: fold(spelling),
    mostSlips: spelling.length >= 8 ? 2 : spelling.length >= 5 ? 1 : 0,
  })),
);

const LONGEST_LABEL = 48;

/** A word is `sure` when it could hardly be part of a dish, as the "cash" of "cashew" is. */
type Match = {
  word: string;
  length: number;
  worth: number;
  exact: boolean;
  sure: boolean;
};

/** The words that may start at `start`. `breaks` are the places where the print has a space. */
function matchesAt(
  letters: string,
  start: number,
  breaks: Set<number>,
): Match[] {
  const folded = fold(letters);
  const matches = [];
  for (const { word, spelling, mostSlips, folded: wanted } of TERMS) {
    const last = Math.min(start + spelling.length + mostSlips, letters.length);
    for (let end = start + spelling.length - mostSlips; end <= last; end++) {
      const piece = folded.slice(start, end);
      const slips =
        piece === wanted ? 0 : mostSlips ? distance(piece, wanted) : 1;
      if (slips > mostSlips) continue;
      const changes = distance(letters.slice(start, end), spelling);
      const whole = breaks.has(start) && breaks.has(end);
      const plain = whole && changes === 0;
      if (changes > spelling.length / 2 || (spelling.length <= 2 && !plain))
        continue;
      matches.push({
        word,
        length: end - start,
        worth:
          Math.min(spelling.length, end - start) -
          slips -
          0.4 * (changes - slips) -
          (whole ? 0.5 : 1),
        exact: changes === 0,
        sure: plain || spelling.length > (whole ? 3 : 4) + 3 * slips,
      });
    }
  }
  return matches;
}

/**
 * The till's words in a label. It is `mostly` or `exactly` made of them, or
 * neither. Spaces count for little, since they are lost and invented: "Ba lanceDue".
 */
export function tillWordsIn(label: string) {
  const tokens = (
    label
      .toLowerCase()
      .replace(/\(.\)/g, '')
      .match(/[a-z\d]+/g) ?? []
  )
    .map((token) =>
      token.replace(/^\d{2,}(?![a-z]{3})|(?<=[a-z]{3})(?<!ta)\d+$/g, ''),
    )
    .filter((token) => /[a-z]/.test(token) && !/^x{3}/.test(token));
  const letters = tokens.join('').slice(0, LONGEST_LABEL);
  const breaks = new Set([
    0,
    ...tokens.map((_, index) => tokens.slice(0, index + 1).join('').length),
  ]);

  const best: { worth: number; matches: Match[]; endsWord: boolean }[] = [
    { worth: 0, matches: [], endsWord: true },
  ];
  const offer = (end: number, parse: (typeof best)[number]) => {
    if (parse.worth > (best[end]?.worth ?? -1)) best[end] = parse;
  };
  for (let start = 0; start < letters.length; start++) {
    const { worth, matches, endsWord } = best[start]!;
    offer(start + 1, { worth, matches, endsWord: false });
    if (!endsWord && !breaks.has(start)) continue;
    for (const match of matchesAt(letters, start, breaks))
      offer(start + match.length, {
        worth: worth + match.worth,
        matches: [...matches, match],
        endsWord: true,
      });
  }

  const { worth, matches: found } = best[letters.length]!;
  const matches = found.filter(({ word }) => word !== 'dish');
  const coverOf = (some: Match[]) =>
    sum(some.map(({ length }) => length)) / letters.length;
  const mostly = coverOf(matches) > 0.75 && worth > 0.58 * letters.length;
  return {
    words: matches.filter(({ sure }) => sure || mostly).map(({ word }) => word),
    mostly,
    exactly: coverOf(matches.filter(({ exact, sure }) => exact && sure)) === 1,
  };
}
