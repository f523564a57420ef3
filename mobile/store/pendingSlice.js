import { createSlice } from '@reduxjs/toolkit';
import { listReceived } from './systemsSlice';

/**
 * Values on their way to a unit, by system: `{id, field, value, tapId, revision?}`, where `id` is the
 * system, zone or outlet. One with a `revision` is confirmed, and stands until that state arrives.
 */
export const pendingSlice = createSlice({
  name: 'pending',
  initialState: {},
  reducers: {
    tapped(state, { payload: { systemId, tapId, values } }) {
      const replaced = (old) =>
        values.some(({ id, field }) => id === old.id && field === old.field);
      state[systemId] = [
        ...(state[systemId] ?? []).filter((old) => !replaced(old)),
        ...values.map((value) => ({ ...value, tapId })),
      ];
    },
    tapConfirmed(state, { payload: { systemId, tapId, revision } }) {
      for (const value of state[systemId] ?? [])
        if (value.tapId === tapId) value.revision = revision;
    },
    tapFailed(state, { payload: { systemId, tapId } }) {
      state[systemId] &&= state[systemId].filter((value) => value.tapId !== tapId);
    },
  },
  // A value whose state has arrived must not show again if a backup takes the revision back.
  extraReducers: (builder) =>
    builder.addCase(listReceived, (state, { payload: { known } }) => {
      for (const [systemId, values] of Object.entries(state)) {
        state[systemId] = values.filter(
          ({ revision }) => !(revision <= known?.revisions[systemId]),
        );
      }
    }),
});

export const { tapped, tapConfirmed, tapFailed } = pendingSlice.actions;
