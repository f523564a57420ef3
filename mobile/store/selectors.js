import { SECOND, connectionOf } from '@hvac-zone-control/core';
import { createSelector } from '@reduxjs/toolkit';
import { raisedLast } from '../helpers/alarmText';

// Longer than two pings of the live socket: the phone slept, and what it shows may be old.
const STALE_AFTER = 45 * SECOND;

export const selectIsDemo = (state) => state.session.mode === 'demo';

export const selectTempUnit = (state) => state.session.user?.tempUnit ?? 'C';

export const selectServerNow = ({ link }) => link.phoneNow + link.clockOffset;

/** 'up', 'connecting', 'away' or 'phoneOffline'. Anything but 'up' makes the app read-only. */
export function selectReach({ link }) {
  const stale = link.server === 'up' && link.phoneNow - link.heardAt > STALE_AFTER;
  const server = stale ? 'connecting' : link.server;
  // A phone can miss the news that it is back online, so a server that answers has the last word.
  return server === 'up' || link.phoneOnline ? server : 'phoneOffline';
}

export const selectReadOnly = (state) => selectReach(state) !== 'up';

export const selectSystemIds = (state) => state.systems.ids;

/** The systems' revisions by id, and the ids of those just removed. */
export const selectKnownSystems = ({ systems: { ids, byId, removed } }) => ({
  revisions: Object.fromEntries(ids.map((id) => [id, byId[id].revision])),
  removed,
});

export const selectConfirmedSystems = createSelector(
  [selectSystemIds, (state) => state.systems.byId],
  (ids, byId) => ids.map((id) => byId[id]),
);

function withValues(holder, values) {
  const own = values.filter(({ id }) => id === holder.id);
  if (!own.length) return holder;
  const shown = { ...holder, pending: {} };
  for (const { field, value, revision } of own) {
    shown[field] = value;
    shown.pending[field] = revision === undefined;
  }
  return shown;
}

function withZoneValues(zone, values) {
  const outlets = zone.outlets.map((outlet) => withValues(outlet, values));
  const shown = withValues(zone, values);
  return outlets.some((outlet) => outlet.pending) ? { ...shown, outlets } : shown;
}

/** The confirmed system with the pending values laid over it, each marked in `pending`. */
export const selectSystem = createSelector(
  [(state, id) => state.systems.byId[id], (state, id) => state.pending[id]],
  (system, pending = []) => {
    const values = pending.filter(({ revision }) => !(revision <= system?.revision));
    if (!system || !values.length) return system;
    const zones = system.zones.map((zone) => withZoneValues(zone, values));
    return { ...withValues(system, values), zones };
  },
);

/** The unit's connection, or 'unknown' while it is the phone that cannot tell. */
export function selectConnection(state, systemId) {
  const system = state.systems.byId[systemId];
  if (!system || selectReadOnly(state)) return 'unknown';
  return connectionOf(system.faults, Date.parse(system.lastSeenAt), selectServerNow(state));
}

export const allowsControl = (connection) => connection === 'online' || connection === 'fault';

export const selectCanControl = (state, systemId) =>
  allowsControl(selectConnection(state, systemId));

export const selectActiveAlarms = createSelector([selectConfirmedSystems], (systems) =>
  systems.flatMap((system) => system.alarms).sort(raisedLast),
);

/** The systems as choices for a picker. The same list until one is added, removed or renamed. */
export const selectSystemChoices = createSelector(
  [selectConfirmedSystems],
  (systems) => systems.map(({ id, name }) => ({ value: id, label: name })),
  { memoizeOptions: { resultEqualityCheck: (a, b) => JSON.stringify(a) === JSON.stringify(b) } },
);
