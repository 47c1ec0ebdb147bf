import { sum } from '../../money';
import { endsInPrice, isFigures } from '../grammar/amounts';
import { kindOf } from '../grammar/kinds';
import { bestBy, clusterBy, rankBy } from '../ranking';
import {
  boxAround,
  gapBetween,
  leftOf,
  rightOf,
  usualHeight,
  type TextBox,
} from './boxes';

const COUNT = /^.?\d?(?:\.00|x)?$/i;

const pricesIn = (boxes: TextBox[]) =>
  boxes.filter(({ text }) => endsInPrice(text));

const wordsIn = (boxes: TextBox[]) =>
  boxes.filter(({ text }) => text.length > 2 && !isFigures(text));

/** Groups of boxes that stand above one another. */
const stacksOf = (boxes: TextBox[], height: number) =>
  clusterBy(
    boxes,
    (a, b) => gapBetween(a, b) < 0 && Math.abs(a.y - b.y) < 10 * height,
  );

/** The prices that line up with those of the sums, if they run on up into the lines. */
function amountColumnOf(
  boxes: TextBox[],
  sums: TextBox[],
  height: number,
): TextBox[] {
  const prices = pricesIn(boxes).filter(({ text }) => isFigures(text));
  const ofSums = sums
    .filter(({ text }) => !endsInPrice(text))
    .flatMap(
      (name) =>
        bestBy(
          prices.filter(
            ({ x, y }) => x > rightOf(name) && Math.abs(y - name.y) < height,
          ),
          ({ x }) => -x,
        ) ?? [],
    );
  const column = stacksOf(prices, height)
    .filter((stack) => stack.some((price) => ofSums.includes(price)))
    .flat();
  const firstSum = Math.min(...ofSums.map(({ y }) => y));
  return column.some(({ y }) => y < firstSum - height / 2) ? column : [];
}

function isRightOf(column: TextBox[], box: TextBox): boolean {
  const beside = rankBy(column, ({ y }) => -Math.abs(y - box.y)).slice(0, 4);
  return (
    beside.length > 0 &&
    beside.every((price) => leftOf(box) > rightOf(price) + price.height / 2)
  );
}

/** Whether a stack of boxes is another column of the paper, and not something beside it. */
function completes(
  paper: TextBox[],
  stack: TextBox[],
  height: number,
): boolean {
  const [ours, theirs] = [boxAround(paper), boxAround(stack)];
  const gap = gapBetween(ours, theirs);
  if (gap < 0) return true;
  if (theirs.x > ours.x)
    return (
      wordsIn(stack).length < stack.length / 2 ||
      pricesIn(stack).length > 2 * pricesIn(paper).length
    );
  if (stack.every(({ text }) => COUNT.test(text))) {
    const strays = stack.filter(
      ({ text, y }) =>
        text && !paper.some((box) => Math.abs(box.y - y) < 0.3 * height),
    );
    return gap < 6 * height && strays.length <= stack.length / 4;
  }

  const names = (boxes: TextBox[], price: TextBox) =>
    wordsIn(boxes).some(
      ({ x, y }) => x <= price.x && Math.abs(y - price.y) < 1.3 * height,
    );
  return pricesIn(paper).some(
    (price) => !names(paper, price) && names(stack, price),
  );
}

/**
 * Leaves out print that lies beside the receipt: a card, a menu, a placemat.
 * The receipt ends at its column of amounts. Its other columns can stand apart
 * too, but they complete its rows.
 */
export function withoutClutter(found: TextBox[]): TextBox[] {
  const height = usualHeight(found);
  const sums = wordsIn(found).filter(({ text }) =>
    ['subtotal', 'tax', 'total'].includes(kindOf(text)),
  );
  const amounts = amountColumnOf(found, sums, height);
  const [main = [], ...others] = rankBy(
    stacksOf(
      found.filter((box) => !isRightOf(amounts, box)),
      height,
    ),
    (stack) => sum(wordsIn(stack).map((box) => (sums.includes(box) ? 20 : 1))),
  );
  // From the right, so that labels on the left find the prices that they name.
  return rankBy(others, (stack) => boxAround(stack).x).reduce(
    (paper, stack) =>
      completes(paper, stack, height) ? [...paper, ...stack] : paper,
    main,
  );
}
