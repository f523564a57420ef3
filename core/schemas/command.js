import { lazy, mixed } from 'yup';
import { MAX_OUTLETS, MAX_ZONES, RUN_FOR_MINUTES } from '../limits.js';
import { Refusal } from '../refusal.js';
import { OUTLET_SETTINGS, SETTINGS, SYSTEM_SETTINGS, ZONE_SETTINGS } from '../settings.js';
import {
  choice,
  exactNumber,
  exactText,
  flag,
  isRecord,
  isoTime,
  list,
  parse,
  record,
  within,
} from './fields.js';

const needed = (schema, key) => schema.required(`${key} is missing`);

const optionalSettings = (fields) =>
  Object.fromEntries(fields.map((field) => [field, SETTINGS[field].schema]));

const neededSettings = (fields) =>
  Object.fromEntries(fields.map((field) => [field, needed(SETTINGS[field].schema, field)]));

const RUN_MESSAGE = `Run for ${RUN_FOR_MINUTES.min} to ${RUN_FOR_MINUTES.max} whole minutes`;

const outletChange = record(
  {
    outletId: needed(exactText('outletId'), 'outletId'),
    ...neededSettings(OUTLET_SETTINGS),
  },
  'An outlet change',
);

const zoneChange = record(
  {
    zoneId: needed(exactText('zoneId'), 'zoneId'),
    ...optionalSettings(ZONE_SETTINGS),
    runForMinutes: within(
      exactNumber('runForMinutes').integer(RUN_MESSAGE),
      RUN_FOR_MINUTES.min,
      RUN_FOR_MINUTES.max,
      RUN_MESSAGE,
    ),
    runUntil: isoTime('runUntil'),
    followSchedule: flag('followSchedule'),
    outlets: list(outletChange, 'outlets', MAX_OUTLETS).max(
      MAX_OUTLETS,
      `At most ${MAX_OUTLETS} outlets`,
    ),
  },
  'A zone change',
);

// Most changes have one setting, and yup takes as long over each that is absent.
const narrowed = new Map();
const givenZoneChange = lazy((change) => {
  if (!isRecord(change)) return zoneChange;
  const given = Object.keys(zoneChange.fields).filter((key) => key === 'zoneId' || key in change);
  const name = given.join();
  if (!narrowed.has(name)) narrowed.set(name, zoneChange.pick(given));
  return narrowed.get(name);
});

const payload = (shape) => record(shape, 'The payload');

export const payloadSchemas = {
  ...Object.fromEntries(
    SYSTEM_SETTINGS.map((field) => [SETTINGS[field].command, payload(neededSettings([field]))]),
  ),
  zones: payload({
    zones: needed(
      within(
        list(givenZoneChange, 'zones', MAX_ZONES),
        1,
        MAX_ZONES,
        `Change 1 to ${MAX_ZONES} zones`,
      ),
      'zones',
    ),
  }),
  resume: payload({ zoneId: needed(exactText('zoneId'), 'zoneId') }),
};

export const commandSchema = record({
  kind: needed(choice('The kind', Object.keys(payloadSchemas)), 'kind'),
  payload: needed(mixed(), 'payload'),
  expiresAt: isoTime('expiresAt'),
});

export const startsTimer = (change) =>
  change.runForMinutes !== undefined || change.runUntil !== undefined;

const repeats = (ids) => new Set(ids).size < ids.length;

function contradictionIn(changes) {
  if (repeats(changes.map((change) => change.zoneId))) return 'Name each zone only once';
  for (const change of changes) {
    const { zoneId, followSchedule, outlets = [], ...settings } = change;
    if (!outlets.length && !Object.keys(settings).length) {
      return `Give each zone one of: ${ZONE_SETTINGS.join(', ')}, runForMinutes, outlets`;
    }
    if (repeats(outlets.map((outlet) => outlet.outletId))) return 'Name each outlet only once';
    if (change.runForMinutes && change.runUntil) return 'Give runForMinutes or runUntil, not both';
    if (change.on === false && startsTimer(change)) return 'A zone that is off cannot run';
  }
  return null;
}

export function parseCommand(input) {
  const request = parse(commandSchema, input);
  const clean = parse(payloadSchemas[request.kind], request.payload);
  const contradiction = clean.zones && contradictionIn(clean.zones);
  if (contradiction) throw new Refusal('invalid', contradiction);
  return { ...request, payload: clean };
}
