import { countOf } from '@hvac-zone-control/core';
import { ApiError, isMoot } from '../api/apiError';
import { isAwayUpcoming } from '../helpers/awayForm';
import { messageShown } from './messagesSlice';
import { selectConfirmedSystems } from './selectors';
import { changeSystem } from './systemActions';

function hasAway(state, { from, until, heatC = null, coolC = null }) {
  const { away } = state;
  if (!away || away.heatC !== heatC || away.coolC !== coolC) return false;
  const starts = from ? away.from.startsWith(from) : !isAwayUpcoming(state);
  return starts && (until ? away.until?.startsWith(until) : !away.until);
}

/** Each system is tried, whatever becomes of the others. The error names those that failed. */
const changeEach = (systemIds, actionOf) => async (dispatch, getState) => {
  const systems = selectConfirmedSystems(getState()).filter(({ id }) => systemIds.includes(id));
  const results = await Promise.allSettled(systems.map(({ id }) => dispatch(actionOf(id))));
  const failures = systems
    .map(({ name }, position) => ({ name, error: results[position].reason }))
    .filter(({ error }) => error);
  if (!failures.length) return;
  if (systems.length === 1 || isMoot(failures[0].error)) throw failures[0].error;
  const reasons = [...new Set(failures.map(({ error }) => error.message))].map((message) => {
    const names = failures.filter(({ error }) => error.message === message).map(({ name }) => name);
    return `${names.join(', ')}: ${message}.`;
  });
  const done = `Done for ${systems.length - failures.length} of ${countOf(systems.length, 'system')}.`;
  throw new ApiError('some_failed', [done, ...reasons].join(' '));
};

const setAwayAt = (systemId, away) =>
  changeSystem(systemId, {
    send: (client) => client.setAway(systemId, away),
    isDone: (state) => hasAway(state, away),
  });

const endAwayAt = (systemId) =>
  changeSystem(systemId, {
    send: (client) => client.endAway(systemId),
    isDone: ({ away }) => !away,
  });

/** The request that would give `system` the Away that it has. */
function requestFor(system) {
  const { from, until, heatC, coolC } = system.away;
  return { from: isAwayUpcoming(system) ? from : null, until, heatC, coolC };
}

export const setAway = (systemIds, away) => changeEach(systemIds, (id) => setAwayAt(id, away));

export const endAway = (systemIds) => async (dispatch, getState) => {
  const before = getState().systems.byId;
  await dispatch(changeEach(systemIds, endAwayAt));
  const undo = changeEach(systemIds, (id) => setAwayAt(id, requestFor(before[id])));
  dispatch(messageShown({ text: 'Away has ended', undo }));
};
