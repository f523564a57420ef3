import { makersCode } from '../../controller/faults.js';
import { hasSensor } from './zone.js';

const warning = (code, message) => ({ code, severity: 'warning', message });

// No table of the maker's codes is known, so they are passed on as they come.
const codeIn = (value) => (['string', 'number'].includes(typeof value) && value ? `${value}` : '');

export function systemFaults({ info, tabletError }) {
  const unitCode = codeIn(info.airconErrorCode).trim();
  const tabletCode = codeIn(tabletError).replace('noError', '');
  return [
    unitCode && {
      code: makersCode(unitCode),
      severity: 'fault',
      message: `The air conditioner reports fault ${unitCode}.`,
    },
    tabletCode && warning(makersCode(tabletCode), `The wall tablet reports error ${tabletCode}.`),
    info.filterCleanStatus && warning('W02', 'The air filter is due for cleaning.'),
  ]
    .filter(Boolean)
    .map((fault) => ({ ...fault, zone: null }));
}

/** A signal of 0 is normal for a wired sensor, so it counts only where one was once heard. */
export function noteRadioSensors({ zones }, memory) {
  const heard = zones.filter(({ raw }) => raw.rssi > 0).map(({ id }) => id);
  memory.keep({ radioZones: [...new Set([...(memory.facts.radioZones ?? []), ...heard])] });
}

/** What makes the zone's temperature untrustworthy, or null. */
export function sensorFault(zone, memory) {
  const { error, measuredTemp, rssi } = zone.raw;
  if (codeIn(error)) {
    return warning(`sensor error ${error}`, 'The room sensor is faulty, or its battery is low.');
  }
  if (!hasSensor(zone)) return null;
  if (!measuredTemp) {
    return { code: 'E01', severity: 'fault', message: 'No reading comes from the room sensor.' };
  }
  if (rssi === 0 && memory.facts.radioZones.includes(zone.id)) {
    return warning(
      'lost sensor signal',
      'The room sensor is out of reach, or its battery is flat.',
    );
  }
  return null;
}
