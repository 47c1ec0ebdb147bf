import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAY_BE_TRANSPARENT = /(png|webp|gif)$/i;

export async function encodeSmaller(
  { uri, mimeType }: { uri: string; mimeType?: string },
  longestSide: number,
  quality: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > longestSide)
    context.resize(
      width > height ? { width: longestSide } : { height: longestSide },
    );
  // A JPEG would turn a clear ground black. WebP keeps it clear, and the server makes it white.
  const format = MAY_BE_TRANSPARENT.test(mimeType ?? uri)
    ? SaveFormat.WEBP
    : SaveFormat.JPEG;
  const { base64 = '' } = await (
    await context.renderAsync()
  ).saveAsync({ format, compress: quality, base64: true });
  return base64;
}
