import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

const NOTHING_KNOWN = { revisions: {}, removed: [] };

function take(state, system, { evenIfOlder } = {}) {
  const known = original(state).byId[system.id];
  if (state.removed.includes(system.id)) return;
  if (known?.revision >= system.revision && !evenIfOlder) return;
  if (!known) state.ids.push(system.id);
  // Unchanged zones keep their identity, so their cards are not drawn again.
  const shared = known ? copyWithStructuralSharing(known, system) : system;
  // Immer would otherwise walk the whole system at every report.
  state.byId[system.id] = Object.freeze(shared);
}

/** What the server has confirmed. A late answer never replaces a newer one, or undoes a removal. */
export const systemsSlice = createSlice({
  name: 'systems',
  initialState: { loaded: false, ids: [], byId: {}, removed: [] },
  reducers: {
    stateReceived: (state, { payload }) => take(state, payload),

    systemRemoved(state, { payload: systemId }) {
      state.ids = state.ids.filter((id) => id !== systemId);
      delete state.byId[systemId];
      state.removed.push(systemId);
    },

    /**
     * The list is newer than all that was `known` when it was asked for, whatever its revisions say:
     * a restored backup takes them back, and a removed system can be shared again.
     */
    listReceived(state, { payload: { systems, known = NOTHING_KNOWN } }) {
      state.loaded = true;
      state.removed = state.removed.filter((id) => !known.removed.includes(id));
      for (const system of systems) {
        const noNewsSince =
          original(state).byId[system.id]?.revision === known.revisions[system.id];
        take(state, system, { evenIfOlder: noNewsSince });
      }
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
