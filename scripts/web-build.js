import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { sourcesIn, unlessFresh } from './freshness.js';
import { MOBILE, expo } from './run.js';

export const DIST = path.join(MOBILE, 'dist');

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export async function compressFolder(folder) {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => /\.(js|css|html|ttf)$/.test(name));
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(folder, name);
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
    }),
  );
}

/** Lets the browser fetch the fonts while it is still reading the script that asks for them. */
async function preloadFonts(folder) {
  const names = await readdir(folder, { recursive: true });
  const links = names
    .filter((name) => name.endsWith('.ttf'))
    .map((name) => name.replaceAll(path.sep, '/'))
    .map((name) => `<link rel="preload" as="font" href="/app/${name}" crossorigin />`);
  const page = path.join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `${links.join('')}</head>`));
}

export function buildWebIfStale() {
  const files = ['package-lock.json', ...sourcesIn('core'), ...sourcesIn('mobile')];
  const facts = [process.env.EXPO_PUBLIC_API_URL];
  return unlessFresh({ stamp: 'mobile/dist/.built-from', files, facts }, async () => {
    // On the error stream, so that `npm pack` still prints only its tarball's name.
    console.error('Building the web app. This takes about a minute...');
    await expo(['export', '--platform', 'web'], { stdio: ['ignore', 'ignore', 'inherit'] });
    await preloadFonts(DIST);
    await compressFolder(DIST);
  });
}
