import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { sourcesIn } from './freshness.js';
import { ROOT, fileOf } from './run.js';

const ICONS = '@react-native-vector-icons/material-design-icons';
const WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];
// All that Manrope has. The browser draws other scripts in a font of its own.
const EVERY_LETTER = Array.from({ length: 0x3000 }, (_, code) => String.fromCodePoint(code)).join(
  '',
);

/** Every quoted word in the app's code and in Paper's components, any of which may name an icon. */
async function quotedWords() {
  const paper = fileOf('react-native-paper', 'src/components');
  const files = [
    ...sourcesIn('mobile').map((file) => path.join(ROOT, file)),
    ...(await readdir(paper, { recursive: true })).map((file) => path.join(paper, file)),
  ].filter((file) => /\.[jt]sx?$/.test(file));
  const code = await Promise.all(files.map((file) => readFile(file, 'utf8')));
  return new Set(code.join().match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
}

/**
 * Writes the web app's fonts into `folder`, as WOFF2 and with only the icons that the code names.
 * mobile/metro.config.js puts them in place of the packages' own files.
 */
export async function writeWebFonts(folder) {
  await mkdir(folder, { recursive: true });
  async function shrink(file, characters) {
    const font = await subsetFont(await readFile(file), characters, { targetFormat: 'woff2' });
    await writeFile(path.join(folder, `${path.basename(file, '.ttf')}.woff2`), font);
  }

  for (const weight of WEIGHTS) {
    await shrink(
      fileOf('@expo-google-fonts/manrope', `${weight}/Manrope_${weight}.ttf`),
      EVERY_LETTER,
    );
  }

  const words = await quotedWords();
  const allIcons = JSON.parse(await readFile(fileOf(ICONS, 'glyphmaps/MaterialDesignIcons.json')));
  const icons = Object.fromEntries(Object.entries(allIcons).filter(([name]) => words.has(name)));
  await writeFile(path.join(folder, 'MaterialDesignIcons.json'), JSON.stringify(icons));
  await shrink(
    fileOf(ICONS, 'fonts/MaterialDesignIcons.ttf'),
    String.fromCodePoint(...Object.values(icons)),
  );
}
