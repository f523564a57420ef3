import { allows } from '@hvac-zone-control/core';
import { useSystem } from './useSystem';

/** Whether this account's role in a system allows `action`. */
export const useAllows = (systemId, action) =>
  useSystem(systemId, ({ system }) => allows(system, action));
