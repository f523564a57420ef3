import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHECK_STORED } from '#core';
import { savingOrSaying } from './json-file.js';

const COST_OF_LOSING = {
  plan: 'The unit has no plan until it next reaches the server',
  progress: 'The unit applies its plan afresh',
  guard: 'The frost guard starts afresh',
};

/** `plan-<serial>.json`, `progress-<serial>.json` and `guard-<serial>.json`. None can stop the unit. */
export function planFiles({ dataDir, serial, say }) {
  const fileOf = (kind) => join(dataDir, `${kind}-${serial}.json`);
  const save = savingOrSaying(say);

  function load(kind) {
    if (!existsSync(fileOf(kind))) return undefined;
    try {
      const value = JSON.parse(readFileSync(fileOf(kind), 'utf8'));
      CHECK_STORED[kind](value);
      return value;
    } catch (error) {
      say(`Cannot read ${fileOf(kind)} (${error.message}). ${COST_OF_LOSING[kind]}`);
      return undefined;
    }
  }

  return {
    load: () => Object.fromEntries(Object.keys(CHECK_STORED).map((kind) => [kind, load(kind)])),
    save: (kind, value) => save(fileOf(kind), value),
  };
}

/** The same, for a unit whose plan need not outlast its process. */
export function filesInMemory() {
  const stored = {};
  return { load: () => ({ ...stored }), save: (kind, value) => (stored[kind] = value) };
}
