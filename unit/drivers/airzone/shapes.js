import { isRecord } from '#core';

// Depending on the firmware, `data` and `errors` are a list of objects or a single one.
export const recordsIn = (value) => [value].flat().filter(isRecord);

/** `[key, text]` for each error. `[{}]` holds none. */
export const entriesIn = (errors) =>
  recordsIn(errors)
    .flatMap(Object.entries)
    .filter(([, text]) => typeof text === 'string' && text.trim());
