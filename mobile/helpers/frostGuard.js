import { formatTemperature } from '@hvac-zone-control/core';

export const frostGuardText = (tempUnit) =>
  `Heats any room that falls under ${formatTemperature(7, tempUnit).replace('.0', '')}, even with the power off, during Away, or with no network.`;
