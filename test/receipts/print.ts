import { loadSync } from 'opentype.js';
import sharp from 'sharp';

export const FONTS = {
  thermal: 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
  narrow:
    '@expo-google-fonts/share-tech-mono/400Regular/ShareTechMono_400Regular.ttf',
  dotMatrix: '@expo-google-fonts/vt323/400Regular/VT323_400Regular.ttf',
  typewriter:
    '@expo-google-fonts/courier-prime/700Bold/CourierPrime_700Bold.ttf',
  proportional: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
};

const PITCH = 16;
const ROW_HEIGHT = 34;
const MARGIN = 40;

/** A row `columns` wide, with `right` set against its right edge. */
export const spread = (left: string, right: string, columns: number) =>
  `${left}  `.padEnd(columns - right.length) + right;

/** Rows of text as black print on white paper. Letters become outlines, so no installed font is used. */
export function printRows(
  rows: string[],
  face: keyof typeof FONTS = 'thermal',
) {
  const font = loadSync(require.resolve(FONTS[face]));
  const size = PITCH / font.getAdvanceWidth('A', 1);
  const outlines = rows.flatMap((row, line) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: phrase, index }) => {
      const spare = phrase.length * PITCH - font.getAdvanceWidth(phrase, size);
      const left =
        MARGIN + index * PITCH + (/^\S*\d\.\d\d/.test(phrase) ? spare : 0);
      return font
        .getPath(phrase, left, MARGIN + (line + 1) * ROW_HEIGHT, size)
        .toSVG(1);
    }),
  );
  const width = Math.max(...rows.map((row) => row.length)) * PITCH + 2 * MARGIN;
  const height = (rows.length + 1) * ROW_HEIGHT + 2 * MARGIN;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${outlines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' });
}
