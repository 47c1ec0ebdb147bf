import { sum } from '../../money';
import { endsInPrice, isFigures } from '../grammar/amounts';
import { clusterBy, median, rankBy } from '../ranking';
import { boxAround, gapBetween, usualHeight, type TextBox } from './boxes';

const pricesIn = (boxes: TextBox[]) =>
  boxes.filter(({ text }) => endsInPrice(text));

const wordsIn = (boxes: TextBox[]) =>
  boxes.filter(({ text }) => text.length > 2 && !isFigures(text));

function belongsWith(paper: TextBox[], stack: TextBox[]): boolean {
  const gap = gapBetween(boxAround(stack), boxAround(paper));
  if (gap < 0) return true;

  const height = usualHeight(paper);
  const [ours, theirs] = [pricesIn(paper).length, pricesIn(stack).length];
  if (wordsIn(stack).length < stack.length / 2) {
    const size = median(stack.map((box) => box.height)) / height;
    return size > 0.6 && size < 1.6 && (gap < 6 * height || theirs >= ours);
  }

  const names = (boxes: TextBox[], price: TextBox) =>
    wordsIn(boxes).some(
      ({ x, y }) => x <= price.x && Math.abs(y - price.y) < 1.3 * height,
    );
  return (
    theirs > 2 * ours ||
    pricesIn(paper).some((price) => !names(paper, price) && names(stack, price))
  );
}

/**
 * Leaves out print that lies beside the receipt: a card, a menu, a placemat.
 * The receipt's own columns can stand apart too, but they complete its rows.
 */
export function withoutClutter(boxes: TextBox[]): TextBox[] {
  const reach = 10 * usualHeight(boxes);
  const [main = [], ...others] = rankBy(
    clusterBy(
      boxes,
      (a, b) => gapBetween(a, b) < 0 && Math.abs(a.y - b.y) < reach,
    ),
    (stack) =>
      sum(
        stack.map(
          ({ text }) =>
            text.replace(/[^a-z]/gi, '').length +
            (/total/i.test(text) ? 100 : 5),
        ),
      ),
  );
  return rankBy(others, (stack) => pricesIn(stack).length).reduce(
    (paper, stack) =>
      belongsWith(paper, stack) ? [...paper, ...stack] : paper,
    main,
  );
}
