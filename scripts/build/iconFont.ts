import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';

// The font that the phone apps draw with, so that a name means one picture everywhere.
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCES = ['app', 'components', 'hooks', 'lib', 'screens', 'utils'];

const readIconFile = (file: string) =>
  readFile(require.resolve(`${ICON_SET}/${file}`));

async function quotedWords(): Promise<Set<string>> {
  const words = new Set<string>();
  for (const folder of SOURCES)
    for (const file of await readdir(folder, { recursive: true })) {
      if (!/\.tsx?$/.test(file)) continue;
      const source = await readFile(join(folder, file), 'utf8');
      for (const [word] of source.matchAll(/(?<=['"])[a-z\d-]+(?=['"])/g))
        words.add(word);
    }
  return words;
}

/** Gives the exported page a stylesheet for `Icon.web`, with only the icons that the source names. */
export async function addIconFont(folder: string) {
  const named = await quotedWords();
  const glyphs = Object.entries<number>(
    JSON.parse(String(await readIconFile('glyphmaps/MaterialIcons.json'))),
  ).filter(([name]) => named.has(name));
  const font = await subsetFont(
    await readIconFile('Fonts/MaterialIcons.ttf'),
    String.fromCodePoint(...glyphs.map(([, point]) => point)),
    { targetFormat: 'woff2' },
  );
  const css = [
    `@font-face{font-family:icons;src:url(data:font/woff2;base64,${font.toString('base64')})}`,
    '[data-icon]::before{font:1em/1 icons}',
    ...glyphs.map(
      ([name, point]) =>
        `[data-icon="${name}"]::before{content:"\\${point.toString(16)}"}`,
    ),
  ].join('\n');
  const path = `/assets/icons.${createHash('sha256').update(css).digest('hex').slice(0, 16)}.css`;
  await writeFile(join(folder, path), css);

  // Last in the page, where it holds back no first paint.
  const page = join(folder, 'index.html');
  const link = `<link rel="stylesheet" href="${path}" />`;
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</body>', `${link}</body>`),
  );
}
