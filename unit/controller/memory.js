import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { Refusal, isRecord, parse, serialField } from '#core';
import { saveJson } from '../json-file.js';

function load(file) {
  if (!existsSync(file)) return {};
  try {
    const facts = JSON.parse(readFileSync(file, 'utf8'));
    if (!isRecord(facts)) throw new Error('it is not a JSON object');
    return facts;
  } catch (error) {
    throw new Refusal('setup', `Cannot read ${file} (${error.message}). Delete it to start afresh`);
  }
}

/**
 * What the controller cannot tell us after a restart, such as our numbers for its zones. It is
 * kept by serial, as the server's zones are. With `check` it is read but never saved.
 */
export function openMemory({ dataDir, serial, check }) {
  const file = serial && join(dataDir, `unit-${parse(serialField, serial)}.json`);
  const saves = file && !check;
  // A folder that cannot be made should stop the start, not the first command.
  if (saves) mkdirSync(dataDir, { recursive: true, mode: 0o700 });

  const memory = {
    facts: file ? load(file) : {},
    replace(facts) {
      if (isDeepStrictEqual(facts, memory.facts)) return;
      if (saves) saveJson(file, facts);
      memory.facts = facts;
    },
    keep: (facts) => memory.replace({ ...memory.facts, ...facts }),
  };
  return memory;
}
