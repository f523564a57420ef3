import { cleanCode } from '../text.js';
import { flag, name, record, typedText } from './fields.js';

const SERIAL_MESSAGE = 'The serial is 12 letters and digits';
const CODE_MESSAGE = 'The pairing code is 6 digits';
const TIME_ZONE_MESSAGE = 'Enter a time zone, such as Europe/Rome';

export const serialField = typedText('The serial', cleanCode)
  .required(SERIAL_MESSAGE)
  .matches(/^[A-Z\d]{12}$/, SERIAL_MESSAGE);

const pairingCode = typedText('The pairing code', cleanCode)
  .required(CODE_MESSAGE)
  .matches(/^\d{6}$/, CODE_MESSAGE);

// Only the host has a calendar, so it is the host that says whether the zone exists.
const timeZone = typedText('The time zone').matches(/^[A-Za-z][\w/+\- ]{0,63}$/, TIME_ZONE_MESSAGE);

const frostGuard = flag('frostGuard');

const requiredName = name.defined('Enter a name');

export const newSystemSchema = record({
  serial: serialField,
  pairingCode,
  name: requiredName,
  timeZone,
  frostGuard,
});

export const systemEditSchema = record({ name, timeZone, frostGuard });

export const nameSchema = record({ name: requiredName });

export const newPresetSchema = record({ name: requiredName, outlets: flag('outlets') });

export const presetEditSchema = record({
  name,
  overwrite: flag('overwrite'),
  outlets: flag('outlets'),
});
