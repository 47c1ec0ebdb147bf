import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';

// Written as the matcher reads them, with most doubled letters made single.
const FILIPINO = [
  'puta',
  'putang[ ]ina',
  'putang-ina',
  'pukinang[ ]ina',
  'tang[ ]ina',
  'kingina',
  'gago',
  'tarantado',
  'tarantada',
  'ulol',
  'punyeta',
  'pakyu',
  'pakshet',
  'kupal',
  'hindot',
  'kantot',
  'jakol',
  'burat',
  'pekpek',
  'pokpok',
];

// At a table these are ash, a kanal, arroz negro, a café cum bar, food porn, a cocktail, what one
// does to a yolk, a jazz singer and an orgy of lechon.
const HARMLESS = 'abo anal negro cum porn sex prick scat orgy'.split(' ');

const words = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) =>
    HARMLESS.includes(metadata?.originalWord ?? ''),
  );
for (const word of FILIPINO)
  words.addPhrase((phrase) => phrase.addPattern(parseRawPattern(word)));

const matcher = new RegExpMatcher({
  ...words.build(),
  ...englishRecommendedTransformers,
});

// The matcher also fires inside words: panalo, artisanal, assorted, puttanesca.
// So a match counts only when the rest of its word is one of these.
const LEAD_INS = /^(mother|bull|horse|dip|dumb|am|napaka)?$/i;
const ENDINGS =
  /^(e?[sd]|ers?|in|ing?|i?on|t?y|g?ots?|holes?|heads?|face|show|ng|n?mo|ka)?$/i;

/** A word that a public review may not hold, as it was typed. */
export function findFoulWord(text: string): string | null {
  const longestFirst = matcher
    .getAllMatches(text)
    .sort((a, b) => b.matchLength - a.matchLength);
  for (const { startIndex, endIndex } of longestFirst) {
    const core = text.slice(startIndex, endIndex + 1);
    const before = /[\p{L}\d]*$/u.exec(text.slice(0, startIndex))?.[0] ?? '';
    const [, drawnOut = '', , after = ''] =
      /^((.)\2*)([\p{L}\d]*)/iu.exec(text.slice(endIndex)) ?? [];
    // A price such as 455 reads as letters too, and two letters are seldom an oath.
    const isWord = !/\d\d/.test(core) && core.length > 2;
    if (isWord && LEAD_INS.test(before) && ENDINGS.test(after))
      return before + core + drawnOut.slice(1) + after;
  }
  return null;
}

/** A name chosen for friends may not be fit for strangers. */
export const publicName = (name: string) =>
  findFoulWord(name) ? 'A diner' : name;
