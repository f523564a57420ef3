import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `mode` is starting, signedOut, signedIn or demo.
  initialState: { mode: 'starting', user: null, permission: 'undetermined', farewell: null },
  reducers: {
    sessionStarted(state, { payload: { mode, user } }) {
      Object.assign(state, { mode, user, farewell: null });
    },
    sessionEnded(state, { payload: farewell = null }) {
      Object.assign(state, { mode: 'signedOut', farewell });
    },
    userReceived(state, { payload }) {
      state.user = payload;
    },
    permissionRead(state, { payload }) {
      state.permission = payload;
    },
  },
});

export const { sessionStarted, sessionEnded, userReceived, permissionRead } = sessionSlice.actions;
