// A system is stored in three parts, so that a report rewrites only the small one: its `readings`,
// which nearly every event changes; its `plan`; and its `settings`, which are all the rest.

const readingsOfZone = ({ ambientC, demand, reportedMs, watch }) => ({
  ambientC,
  demand,
  reportedMs,
  watch,
});

export const readingsOf = ({ revision, link, commands, resting, zones }) => ({
  revision,
  link,
  commands,
  resting,
  zones: zones.map(readingsOfZone),
});

const NOT_SETTINGS = new Set(['plan', ...Object.keys(readingsOf({ zones: [] }))]);
const NOT_ZONE_SETTINGS = new Set(Object.keys(readingsOfZone({})));

// JSON leaves out what is undefined.
const blanksFor = (fields) => Object.fromEntries([...fields].map((field) => [field, undefined]));
const BLANKS = blanksFor(NOT_SETTINGS);
const ZONE_BLANKS = blanksFor(NOT_ZONE_SETTINGS);

export const settingsOf = (system) => ({
  ...system,
  ...BLANKS,
  zones: system.zones.map((zone) => ({ ...zone, ...ZONE_BLANKS })),
});

// The rules replace what they change, so there is no need to look inside a field.
function sameFields(a, b, ignored) {
  for (const field in a) if (a[field] !== b[field] && !ignored.has(field)) return false;
  for (const field in b) if (!(field in a)) return false;
  return true;
}

export const sameSettings = (a, b) =>
  sameFields(a, b, NOT_SETTINGS) &&
  a.zones.length === b.zones.length &&
  a.zones.every((zone, at) => sameFields(zone, b.zones[at], NOT_ZONE_SETTINGS));

/** A whole system, from the JSON of its parts. */
export function systemOf({ readings, settings, plan }) {
  const [system, latest] = [JSON.parse(settings), JSON.parse(readings)];
  const zones = system.zones.map((zone, at) => Object.assign(zone, latest.zones[at]));
  return Object.assign(system, latest, { zones, plan: JSON.parse(plan) });
}
