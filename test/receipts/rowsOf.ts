import { ocrTextOf } from '@/lib/receipts/ocrText';

const isPrint = (row) => /[a-z\d]/i.test(row ?? '');

/** Rows as the recognizer would give them. "{5|6}" is a 5 that may be a 6; a leading "~" is blurred print. */
export const rowsOf = (text) =>
  text.split('\n').flatMap((row, at, all) => {
    if (!isPrint(row)) return [];
    const spelling = (choice) =>
      row.replace(/^~/, '').replace(/\{(.*?)\|(.*?)\}/, choice);
    const print = ocrTextOf(
      [
        { text: spelling('$1'), chance: 0.8 },
        { text: spelling('$2'), chance: 0.2 },
      ],
      row.startsWith('~') ? 0.6 : 0.99,
    );
    const columns = [...Array(print.text.length + 1).keys()];
    return { ...print, columns, apart: !isPrint(all[at - 1]), boxes: [] };
  });

export const PITCH = 10;
export const ROW_HEIGHT = 22;

export const boxOf = (text, column, row) => ({
  ...ocrTextOf([{ text, chance: 1 }], 0.99),
  x: (column + text.length / 2) * PITCH,
  y: row * ROW_HEIGHT,
  width: (text.length + 1) * PITCH,
  height: 20,
  angle: 0,
});

/** Boxes as the detector would find them, each off its place by `jitter()` columns. */
export const boxesOf = (rows, jitter = () => 0) =>
  rows.flatMap((text, row) =>
    [...text.matchAll(/\S+(?: \S+)*/g)].map(({ 0: phrase, index }) =>
      boxOf(phrase, index + jitter(), row + jitter() / 4),
    ),
  );
