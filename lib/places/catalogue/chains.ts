import type { WithId } from '../../refs';
import { withFamilies } from '../cuisines';
import { VOCABULARY } from '../query/lexicon';
import { scan } from '../query/scan';
import { hasRole } from '../query/term';
import { nameKeyOf, ownWords } from '../query/words';
import type { PlaceFacts } from '../restaurant';

type Place = WithId<PlaceFacts>;

/** "Shakey's Pizza Katipunan" is a branch. "Mesa ni Misis" and "Amber Sushi" are not. */
const onlyDescribes = (words: string[], chain: Place) =>
  scan(words, VOCABULARY).every(
    (term) =>
      hasRole(term, 'area') ||
      term.text === 'branch' ||
      withFamilies(chain.cuisines).some((cuisine) => cuisine === term.value),
  );

/** Ties each branch to its chain, whose cuisine, kind and budget it then has. */
export function linkBranches(places: Place[]): Place[] {
  const chains = places.filter(({ isChain }) => isChain);
  const byKey = new Map(
    chains.flatMap((chain) =>
      [chain.name, ...(chain.otherNames ?? [])]
        // Anything at all may be called "SB" or "DQ".
        .filter((name) => name === chain.name || name.length > 3)
        .map((name) => [nameKeyOf(name), chain]),
    ),
  );

  function chainCalled(name: string): Place | undefined {
    const words = ownWords(name.replace(/ (at|[-–@]) .*|\(.*/, ''));
    for (let end = words.length; end > 0; end--) {
      const chain = byKey.get(words.slice(0, end).join(''));
      if (chain && onlyDescribes(words.slice(end), chain)) return chain;
    }
  }

  return places.map(({ chainId, ...place }) => {
    if (place.isChain) return place;
    const chain = [place.name, ...(place.otherNames ?? [])]
      .map(chainCalled)
      .find(Boolean);
    if (!chain) return place;
    if (place.guide) return { ...place, chainId: chain.id };
    const { venue, cuisines, serves, budget } = chain;
    return { ...place, chainId: chain.id, venue, cuisines, serves, budget };
  });
}
