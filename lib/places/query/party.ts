import { sum } from '../../money';
import type { NumberMatch } from './numbers';
import { hasRole, type Term } from './term';

/** "Me and 3 friends", "my wife and I" and "with 2 kids" leave the speaker to be added. */
function addsSpeaker(terms: Term[], companions: NumberMatch[]): boolean {
  const isCompany = (at: number) =>
    hasRole(terms[at], 'relative') ||
    companions.some((count) => count.at === at);
  const joinsCompany = (at: number) =>
    (hasRole(terms[at + 1], 'and', 'with', 'pause') && isCompany(at + 2)) ||
    (hasRole(terms[at - 1], 'and') && (isCompany(at - 2) || isCompany(at - 3)));
  return (
    companions.some(({ at }) => hasRole(terms[at - 1], 'with')) ||
    terms.some(
      (term, at) =>
        (hasRole(term, 'me') && joinsCompany(at)) ||
        (hasRole(term, 'we') &&
          isCompany(at + 1) &&
          !hasRole(terms[at + 1], 'number')) ||
        (hasRole(term, 'with') && isCompany(at + 1) && companions.length > 0),
    )
  );
}

/** Those in a list of diners, and not the mom of "mom's birthday". */
const relativesListed = (terms: Term[]) =>
  sum(
    terms.map(({ role, value }, at) =>
      role === 'relative' &&
      (hasRole(terms[at - 1], 'and', 'with', 'we') ||
        hasRole(terms[at + 1], 'and') ||
        (hasRole(terms[at + 1], 'pause') && hasRole(terms[at + 2], 'relative')))
        ? value
        : 0,
    ),
  );

export function readPartySize(
  terms: Term[],
  counts: NumberMatch[],
): number | null {
  const countsOf = (wanted: NumberMatch['of']) =>
    counts.filter(({ of }) => of === wanted);
  const valuesOf = (wanted: NumberMatch['of']) =>
    countsOf(wanted).map(({ value }) => value);

  const counted =
    sum(valuesOf('companions')) +
    Number(addsSpeaker(terms, countsOf('companions')));
  const listed = counted && counted + relativesListed(terms);
  const alone = terms.some((term) => hasRole(term, 'alone')) ? 1 : 0;

  // The largest, since "8 pax, 2 kids" and "one person is vegan" count parts of the whole.
  return (
    Math.max(listed, alone, ...valuesOf('everyone')) ||
    (valuesOf('unsaid').find((value) => value > 1) ?? null)
  );
}
