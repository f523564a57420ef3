import { MODES } from '#core';

export const STOP = 1;
export const AUTO = 7;

// 6 is auxiliary heat. It comes after 3, so it is written only where 3 is not on offer.
const MODE_OF_CODE = { 2: 'cool', 3: 'heat', 4: 'fan', 5: 'dry', 6: 'heat', [AUTO]: 'auto' };

export const modeOf = (code) => MODE_OF_CODE[code] ?? null;

export const modeCodesOf = (master) =>
  Array.isArray(master.modes) ? master.modes.toSorted((a, b) => a - b) : [];

export const codeOfMode = (mode, master) =>
  modeCodesOf(master).find((code) => modeOf(code) === mode);

export const modesOf = (master) => MODES.filter((mode) => codeOfMode(mode, master));

/** Airzone has no power switch. Most systems have a Stop mode; the rest only their zones. */
export const canStop = (master) => modeCodesOf(master).includes(STOP);
