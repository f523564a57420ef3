import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

function take(state, system) {
  const known = original(state).byId[system.id];
  if (state.removed.includes(system.id) || known?.revision >= system.revision) return;
  if (!known) state.ids.push(system.id);
  // Unchanged zones keep their identity, so their cards are not drawn again.
  state.byId[system.id] = known ? copyWithStructuralSharing(known, system) : system;
}

function remove(state, systemId) {
  state.ids = state.ids.filter((id) => id !== systemId);
  delete state.byId[systemId];
  state.removed.push(systemId);
}

/** What the server has confirmed. An older answer never replaces a newer one. */
export const systemsSlice = createSlice({
  name: 'systems',
  initialState: { loaded: false, ids: [], byId: {}, removed: [] },
  reducers: {
    stateReceived: (state, { payload }) => take(state, payload),
    systemRemoved: (state, { payload }) => remove(state, payload),

    /** `knownIds` were known when the list was asked for; one added since is not missing from it. */
    listReceived(state, { payload: { systems, knownIds = [] } }) {
      state.loaded = true;
      for (const system of systems) take(state, system);
      for (const id of knownIds) if (!systems.some((system) => system.id === id)) remove(state, id);
      // Live events may have brought some systems ahead of the list, in any order.
      const ids = [...new Set([...systems.map(({ id }) => id), ...state.ids])];
      state.ids = copyWithStructuralSharing(
        original(state).ids,
        ids.filter((id) => state.byId[id]),
      );
    },
  },
});

export const { stateReceived, systemRemoved, listReceived } = systemsSlice.actions;
