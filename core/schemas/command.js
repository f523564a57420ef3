import { mixed } from 'yup';
import {
  FANCOIL_SPEEDS,
  MAX_OUTLETS,
  MAX_ZONES,
  MODES,
  OUTLET_STEP,
  RUN_FOR_MINUTES,
} from '../limits.js';
import { Refusal } from '../refusal.js';
import {
  choice,
  exactNumber,
  exactText,
  flag,
  inSteps,
  isoTime,
  list,
  parse,
  record,
  targetC,
  within,
} from './fields.js';

const needed = (schema, key) => schema.required(`${key} is missing`);

const OUTLET_MESSAGE = `Outlet output must be 0 to 100% in steps of ${OUTLET_STEP}`;
const RUN_MESSAGE = `Run for ${RUN_FOR_MINUTES.min} to ${RUN_FOR_MINUTES.max} whole minutes`;

const outletChange = record(
  {
    outletId: needed(exactText('outletId'), 'outletId'),
    outputPct: needed(
      inSteps(
        within(exactNumber('outputPct'), 0, 100, OUTLET_MESSAGE),
        OUTLET_STEP,
        OUTLET_MESSAGE,
      ),
      'outputPct',
    ),
  },
  'An outlet change',
);

const zoneChange = record(
  {
    zoneId: needed(exactText('zoneId'), 'zoneId'),
    on: flag('on'),
    targetC,
    valveOpen: flag('valveOpen'),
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

const payload = (shape) => record(shape, 'The payload');

export const payloadSchemas = {
  power: payload({ power: needed(flag('power'), 'power') }),
  mode: payload({ mode: needed(choice('The mode', MODES), 'mode') }),
  fancoil: payload({ fancoilSpeed: needed(choice('The speed', FANCOIL_SPEEDS), 'fancoilSpeed') }),
  zones: payload({
    zones: needed(
      within(list(zoneChange, 'zones', MAX_ZONES), 1, MAX_ZONES, `Change 1 to ${MAX_ZONES} zones`),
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
      return 'Give each zone one of: on, targetC, valveOpen, runForMinutes, outlets';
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
