import sharp from 'sharp';

/** A plate of one colour on a table, as a JPEG that says where it was taken. */
export const drawPlate = (color = 'tomato') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"><rect width="800" height="600" fill="sienna"/><circle cx="400" cy="300" r="240" fill="ivory"/><circle cx="400" cy="300" r="150" fill="${color}"/></svg>`,
    ),
  )
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '14/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
