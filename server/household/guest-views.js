import { NO_ANSWER_MESSAGE } from '#core';

// A guest is shown only what is listed here. Every other field is there, but blank, so that one
// which is added to the state later gives nothing away.

const SYSTEM_FIELDS = `id name timeZone type supportsModeControl hasFancoil modes power mode
  fancoilSpeed resting lastSeenAt revision serverTime frostGuard frostGuardChosen planOnUnit role`;

const ZONE_FIELDS = `id systemId index name reported on ambientC targetC targetRange demand spill
  valveOpen timerUntil outlets frostGuard heldOpen`;

const BLANKS = {
  faults: [],
  activeAlarms: 0,
  alarms: [],
  presets: [],
  scheduleEnabled: false,
  scheduleVersion: 0,
  lacksCoolTargets: false,
};

function keeping(fields) {
  const kept = new Set(fields.split(/\s+/));
  const shown = ([key, value]) => [key, kept.has(key) ? value : (BLANKS[key] ?? null)];
  return (view) => Object.fromEntries(Object.entries(view).map(shown));
}

const guestSystem = keeping(SYSTEM_FIELDS);
const guestZone = keeping(ZONE_FIELDS);

export const guestState = (state, zoneIds, accessUntil) => ({
  ...guestSystem(state),
  accessUntil,
  connection: state.connection === 'offline' ? 'offline' : 'online',
  zones: state.zones.filter(({ id }) => zoneIds.includes(id)).map(guestZone),
});

/** A unit's reason for refusing is free text, and may name another zone. */
export function guestCommand({
  id,
  systemId,
  kind,
  payload,
  source,
  status,
  createdAt,
  revision,
  reason,
}) {
  const told = !reason || reason === NO_ANSWER_MESSAGE ? reason : 'The unit refused the change';
  return { id, systemId, kind, payload, source, status, createdAt, revision, reason: told };
}
