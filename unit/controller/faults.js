import { MAX_FAULTS, UNIT_FAULT_CODES } from '#core';

/** A maker's code as it is, unless it would pass for one of ours, which means something else. */
export const makersCode = (code) => (UNIT_FAULT_CODES.includes(code) ? `code ${code}` : code);

/** One fault for each code and zone, and no more than a report may hold, the grave ones first. */
export function fitFaults(faults) {
  const isFirst = (fault) =>
    fault === faults.find(({ code, zone }) => code === fault.code && zone === fault.zone);
  const rank = ({ severity }) => (severity === 'fault' ? 0 : 1);
  return faults
    .filter(isFirst)
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MAX_FAULTS);
}
