import { MAX_ZONES } from '#core';

const INDEXES = Array.from({ length: MAX_ZONES }, (_, at) => at + 1);

/**
 * Our index for each of the controller's zone `ids`, as far as they fit. A zone keeps the index it
 * has in `known`; a new one takes its own number if it can, and else the lowest that is free.
 */
export function numberZones(ids, known) {
  const indexes = { ...known };
  const free = () => INDEXES.filter((index) => !Object.values(indexes).includes(index));
  for (const id of ids) if (!indexes[id] && free().includes(id)) indexes[id] = id;
  for (const id of ids) if (!indexes[id] && free().length) [indexes[id]] = free();
  return indexes;
}
