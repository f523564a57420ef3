import { SAMPLE_INTERVAL } from '@hvac-zone-control/core';
import { useSystem } from './useSystem';

/** A number that changes when the system has stored another sample of history. */
export const useLastSample = (systemId) =>
  useSystem(systemId, ({ system }) => Math.floor(Date.parse(system.lastSeenAt) / SAMPLE_INTERVAL));
