import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/** Saves for the owner's eyes only, and so that a power cut leaves the old file or the new one. */
export function saveJson(file, value) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(`${file}.new`, JSON.stringify(value), { mode: 0o600, flush: true });
  renameSync(`${file}.new`, file);
}

/** A `saveJson` that never throws, as a full disk must not stop the heating. `say` hears of it once. */
export function savingOrSaying(say) {
  let failing = false;
  return function save(file, value) {
    try {
      saveJson(file, value);
      failing = false;
    } catch (error) {
      if (!failing) say(`Cannot save ${file} (${error.message}). The unit runs on`);
      failing = true;
    }
  };
}
