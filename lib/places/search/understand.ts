import type { Criterion } from '../criteria';
import { replaceSpan, spansOf, type Span } from '../query/names';
import { isFood } from '../query/negation';
import { readTerms } from '../query/readQuery';
import { hasRole, type TermRole, type Term } from '../query/term';
import type { SearchIndex } from './searchIndex';

/** The ways to take part of a search as a name, the likeliest first. */
function* nameReadings({ names, isWholeName }: SearchIndex, terms: Term[]) {
  const inside = ({ start, end }: Span) => terms.slice(start, end);
  const has = (span: Span, role: TermRole) =>
    inside(span).some((term) => hasRole(term, role));
  const isNamedAlready = (span: Span) =>
    has(span, 'name') &&
    inside(span).every((term) =>
      hasRole(term, 'name', 'filler', 'glue', 'pause'),
    );
  const spans = spansOf(terms, isWholeName).filter(
    (span) => !isNamedAlready(span),
  );

  const whole = spans.find(({ text }) => names.called(text).length > 0);
  if (whole && (has(whole, 'unknown') || has(whole, 'everyday')))
    yield {
      terms: replaceSpan(terms, whole, 'name'),
      isSure: has(whole, 'unknown') && whole.text.includes(' '),
    };
  else if (whole) yield { terms, namesake: whole };

  // Half typed or misspelt, which only a short search is likely to be.
  const parts = spans.filter(
    (span) =>
      inside(span).every(
        (term) =>
          isFood(term) || !hasRole(term, 'area', 'landmark', 'for', 'pause'),
      ) && terms.filter((term) => hasRole(term, 'filler', 'wish')).length <= 2,
  );
  const withUnknown = parts.filter((span) => has(span, 'unknown'));
  const part = withUnknown.find(({ text }) => names.holding(text).length > 0);
  if (part) yield { terms: replaceSpan(terms, part, 'name') };
  const misspelt = withUnknown.find(
    ({ text }) => names.resembling(text).length > 0,
  );
  if (misspelt) yield { terms: replaceSpan(terms, misspelt, 'guess') };
  // An everyday word only moves to the front the places that have it in their name.
  const [all] = parts;
  if (
    all &&
    has(all, 'everyday') &&
    inside(all).length === terms.length &&
    !terms.some(isFood) &&
    names.holding(all.text).length > 0
  )
    yield { terms: replaceSpan(terms, all, 'hint') };
}

/** Reads a search. Words are taken as a name only if something is then found. */
export function understand(
  index: SearchIndex,
  text: string,
  findsSomething: (criteria: Criterion[]) => boolean,
) {
  const scanned = index.scan(text);
  for (const { terms, isSure, namesake } of nameReadings(index, scanned)) {
    const reading = readTerms(terms);
    if (isSure || namesake || findsSomething(reading.criteria))
      return { ...reading, terms, namesake };
  }
  return { ...readTerms(scanned), terms: scanned, namesake: undefined };
}
