import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

const NOT_SOURCE = new Set(['node_modules', 'dist', 'generated', 'test', 'ios', 'android']);

export function sourcesIn(folder) {
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.has(name) && !name.startsWith('.'))
    .flatMap((entry) => {
      const file = `${folder}/${entry.name}`;
      return entry.isDirectory() ? sourcesIn(file) : [file];
    })
    .sort();
}

/** Does `work` unless `stamp` records that it was done for these same `files` and `facts`. */
export async function unlessFresh({ stamp, files, facts = [] }, work) {
  const hash = createHash('sha256').update(JSON.stringify([files, facts]));
  for (const file of files) hash.update(readFileSync(path.join(ROOT, file)));
  const digest = hash.digest('hex');
  const stampFile = path.join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  await work();
  writeFileSync(stampFile, digest);
}
