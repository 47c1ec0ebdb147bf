/** On a canvas, since in a browser expo-image-manipulator encodes a full-size PNG at every step. */
export async function encodeSmaller(
  { uri }: { uri: string },
  longestSide: number,
  quality: number,
): Promise<string> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(image.width * scale) || 1,
    height: Math.round(image.height * scale) || 1,
  });
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality).split(',')[1]!;
}
