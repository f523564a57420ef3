import { FROST, inTempUnit } from '@hvac-zone-control/core';

export function frostGuardText(tempUnit) {
  const limit = `${Math.round(inTempUnit(FROST.startC, tempUnit))}\u00a0°${tempUnit}`;
  return `Heats any room that falls under ${limit}, even with the power off, during Away, or with no network.`;
}
