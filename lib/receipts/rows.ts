export type TextBox = {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
};

/** Joins boxes whose centres are level into rows of text, top to bottom. */
export function groupRows(boxes: TextBox[]): string[] {
  const rows: TextBox[][] = [];
  for (const box of [...boxes].sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row?.[0] && box.y - row[0].y < box.height / 2) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) =>
    row
      .sort((a, b) => a.x - b.x)
      .map((box) => box.text)
      .join(' '),
  );
}
