import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { APP, ROOT } from '../run.js';
import { filesIn } from './filesIn.js';

const FONT = 'MaterialCommunityIcons';
const VENDOR = path.join(
  ROOT,
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons',
);
const OUTPUT = path.join(APP, 'generated');
// Paper draws some icons of its own: ticks, chevrons, the close button.
const SOURCES = [path.join(APP, 'src'), path.join(ROOT, 'node_modules/react-native-paper/src')];

/** An icon counts as used when its whole name is a string in the source. */
async function quotedWords() {
  const files = SOURCES.flatMap((folder) => filesIn(folder)).filter((f) => /\.[jt]sx?$/.test(f));
  const texts = await Promise.all(files.map((file) => readFile(file, 'utf8')));
  return new Set(texts.flatMap((text) => text.match(/(?<=['"`])[a-z\d-]+(?=['"`])/g) ?? []));
}

/** Writes the icon font and its table of names, cut to the icons in use. Gives their folder. */
export async function subsetIcons() {
  const words = await quotedWords();
  const all = JSON.parse(await readFile(path.join(VENDOR, `glyphmaps/${FONT}.json`), 'utf8'));
  const used = Object.entries(all).filter(([name]) => words.has(name));
  const font = await subsetFont(
    await readFile(path.join(VENDOR, `Fonts/${FONT}.ttf`)),
    String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
    { targetFormat: 'truetype' },
  );
  await mkdir(OUTPUT, { recursive: true });
  await writeFile(path.join(OUTPUT, `${FONT}.ttf`), font);
  await writeFile(path.join(OUTPUT, `${FONT}.json`), JSON.stringify(Object.fromEntries(used)));
  return OUTPUT;
}
