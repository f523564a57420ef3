import { countOf } from '@hvac-zone-control/core';
import { ApiError, isMoot } from '../api/apiError';
import { isAwayUpcoming } from '../helpers/awayForm';
import { selectConfirmedSystems } from './selectors';
import { changeSystem } from './systemActions';

function hasAway(state, { from, until, heatC = null, coolC = null }) {
  const { away } = state;
  if (!away || away.heatC !== heatC || away.coolC !== coolC) return false;
  const starts = from ? away.from.startsWith(from) : !isAwayUpcoming(state);
  return starts && away.until?.slice(0, 16) === until;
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

export const setAway = (systemIds, away) =>
  changeEach(systemIds, (id) =>
    changeSystem(id, {
      send: (client) => client.setAway(id, away),
      isDone: (state) => hasAway(state, away),
    }),
  );

export const endAway = (systemIds) =>
  changeEach(systemIds, (id) =>
    changeSystem(id, { send: (client) => client.endAway(id), isDone: ({ away }) => !away }),
  );
