import { SECOND } from '@hvac-zone-control/core';
import { createSlice, prepareAutoBatched } from '@reduxjs/toolkit';

// A delayed message makes the server's clock look slow, so the highest recent offset is the best.
const OFFSET_LASTS = 30 * SECOND;

/** How well the phone reaches the server, and what time it is there. */
export const linkSlice = createSlice({
  name: 'link',
  initialState: {
    phoneOnline: true,
    server: 'connecting',
    phoneNow: 0,
    heardAt: 0,
    clockOffset: 0,
    offsetAt: 0,
  },
  reducers: {
    ticked(state, { payload: phoneNow }) {
      state.phoneNow = phoneNow;
    },
    networkChanged(state, { payload: online }) {
      state.phoneOnline = online;
      if (!online) state.server = 'connecting';
    },
    // Comes with every event, so screens hear of it along with the event itself.
    serverHeard: {
      prepare: prepareAutoBatched(),
      reducer(state, { payload: { serverTime, phoneNow } }) {
        state.phoneNow = state.heardAt = phoneNow;
        if (!serverTime) return;
        const offset = Date.parse(serverTime) - phoneNow;
        if (offset > state.clockOffset || Math.abs(phoneNow - state.offsetAt) > OFFSET_LASTS) {
          Object.assign(state, { clockOffset: offset, offsetAt: phoneNow });
        }
      },
    },
    /** `connecting` until the systems are known to be current, then `up`; or `away`. */
    serverStatusChanged(state, { payload }) {
      state.server = payload;
    },
    clockRestored(state, { payload }) {
      state.clockOffset = payload;
    },
  },
});

export const { ticked, networkChanged, serverHeard, serverStatusChanged, clockRestored } =
  linkSlice.actions;
