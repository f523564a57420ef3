import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { sourcesIn, unlessFresh } from './freshness.js';
import { MOBILE, expo } from './run.js';

export const DIST = path.join(MOBILE, 'dist');

const SMALL_FONTS_DIR = path.join(MOBILE, 'assets', 'generated');
const BUILD_SCRIPTS = ['scripts/web-build.js', 'scripts/web-fonts.js', 'scripts/service-worker.js'];
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
}

async function buildWeb() {
  // On the error stream, so that `npm pack` still prints only its tarball's name.
  console.error('Building the web app. This takes about a minute...');
  // Loaded late, as their dependencies may not have been installed when this file was.
  const { writeWebFonts } = await import('./web-fonts.js');
  const { writeServiceWorker } = await import('./service-worker.js');

  await writeWebFonts(SMALL_FONTS_DIR);
  await expo(['export', '--platform', 'web'], {
    env: { SMALL_FONTS_DIR },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await writeServiceWorker(DIST);
  const names = await readdir(DIST, { recursive: true });
  const texts = names.filter((name) => /\.(js|css|html)$/.test(name));
  await Promise.all(texts.map((name) => compress(path.join(DIST, name))));
}

export function buildWebIfStale() {
  const files = [
    'package-lock.json',
    ...BUILD_SCRIPTS,
    ...sourcesIn('core'),
    ...sourcesIn('mobile'),
  ];
  const facts = [process.env.EXPO_PUBLIC_API_URL];
  return unlessFresh({ stamp: 'mobile/dist/.built-from', files, facts }, buildWeb);
}
