import { median } from '../ranking';
import { isLong, slantOf, turnBox, usualHeight, type Box } from './boxes';

const STEEPEST = 0.45;
const STEPS = 4;
/** How far, in heights of print, a line's slope says something about the paper. */
const REACH = { across: 4.5, down: 4 };

/**
 * Moves boxes to where they would be on flat, upright paper. Long lines show
 * the slope around them, and each box follows those slopes to the middle.
 * Print that runs another way is not the receipt's, and is left out.
 */
export function flatten<B extends Box>(boxes: B[]): B[] {
  const slant = slantOf(boxes);
  const upright = boxes
    .map((box) => turnBox(box, -slant))
    .filter((box) => Math.abs(box.angle) < STEEPEST);
  const guides = upright.filter(isLong);
  const height = usualHeight(upright);
  const middle = median(upright.map((box) => box.x));

  function slopeAt(x: number, y: number) {
    let [slopes, weights] = [0, 1e-9];
    for (const guide of guides) {
      const distance =
        ((guide.x - x) / (REACH.across * height)) ** 2 +
        ((guide.y - y) / (REACH.down * height)) ** 2;
      const weight =
        Math.min(guide.width / guide.height, 10) / (1 + distance) ** 2;
      slopes += weight * Math.tan(guide.angle);
      weights += weight;
    }
    return slopes / weights;
  }

  return upright.map((box) => {
    const stride = (middle - box.x) / STEPS;
    let y = box.y;
    for (let step = 0.5; step < STEPS; step++)
      y += stride * slopeAt(box.x + step * stride, y);
    return { ...box, y };
  });
}
