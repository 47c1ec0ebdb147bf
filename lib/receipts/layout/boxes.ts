import { sum } from '../../money';
import type { OcrText } from '../ocrText';
import { bestBy, median } from '../ranking';

/** A run of print: its centre, its size, and its slope in radians. */
export type Box = {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
};

/** Print that was found but not read has no text. It still shows how the paper lies. */
export type TextBox = Box &
  OcrText & {
    /** Where it lay on the photo, before the paper was flattened. */
    found?: Box;
  };

/** A row of the receipt, as text. */
export type TextRow = OcrText & {
  /** The column of the paper at which each character starts, and the last one ends. */
  columns: number[];
  /** A blank or a rule parts it from the row above. */
  apart: boolean;
  /** Where its print lies on the photo. */
  boxes: Box[];
};

export const leftOf = (box: Box) => box.x - box.width / 2;

export const rightOf = (box: Box) => box.x + box.width / 2;

/** The level distance between two boxes, negative where one is above the other. */
export const gapBetween = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) - (a.width + b.width) / 2;

export const isLong = (box: Box) => box.width > 2.5 * box.height;

export const usualHeight = (boxes: Box[]) =>
  median(
    (boxes.some(isLong) ? boxes.filter(isLong) : boxes).map(
      (box) => box.height,
    ),
  );

/** Unreadable, or the counts of several rows run together into one tall mark. */
export const isSpeck = (box: TextBox, usual: number) =>
  box.clarity < 0.35 ||
  (box.height > 1.6 * usual && box.width < 0.8 * box.height);

/** The box as it lies once the page is turned about its origin. */
export function turnBox<B extends Box>(box: B, angle: number): B {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    ...box,
    x: box.x * cos - box.y * sin,
    y: box.x * sin + box.y * cos,
    angle: box.angle + angle,
  };
}

/** The direction in which most of the print runs. */
export function slantOf(boxes: Box[]): number {
  const long = boxes.filter(isLong);
  // Doubling the angles makes opposite directions agree.
  const support = ({ angle }: Box) =>
    sum(
      long.map(
        (box) => box.width * Math.exp(8 * Math.cos(2 * (box.angle - angle))),
      ),
    );
  return bestBy(long, support)?.angle ?? 0;
}

/** The smallest box at `angle` that holds all of them. */
export function boxAround(boxes: Box[], angle = 0): Box {
  const level = boxes.map((box) => turnBox(box, -angle));
  const left = Math.min(...level.map(leftOf));
  const right = Math.max(...level.map(rightOf));
  const top = Math.min(...level.map((box) => box.y - box.height / 2));
  const bottom = Math.max(...level.map((box) => box.y + box.height / 2));
  return turnBox(
    {
      x: (left + right) / 2,
      y: (top + bottom) / 2,
      width: right - left,
      height: bottom - top,
      angle: 0,
    },
    angle,
  );
}
