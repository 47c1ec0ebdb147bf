import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';

const matcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** The first word that a public review may not hold, as it was typed. */
export function findFoulWord(text: string): string | null {
  const [match] = matcher.getAllMatches(text, true);
  return match ? text.slice(match.startIndex, match.endIndex + 1) : null;
}

/** A name chosen for friends may not be fit for strangers. */
export const publicName = (name: string) =>
  findFoulWord(name) ? 'A diner' : name;
