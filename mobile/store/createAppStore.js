import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { linkSlice } from './linkSlice';
import { messagesSlice } from './messagesSlice';
import { pendingSlice } from './pendingSlice';
import { preferencesSlice } from './preferencesSlice';
import { records } from './records';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { systemsSlice } from './systemsSlice';

const slices = [
  linkSlice,
  messagesSlice,
  pendingSlice,
  preferencesSlice,
  sessionSlice,
  systemsSlice,
];

const combined = combineReducers(
  Object.fromEntries([...slices, records].map((slice) => [slice.reducerPath, slice.reducer])),
);

// Nothing of one session, real or demo, outlives it.
const reducer = (state, action) =>
  combined(sessionEnded.match(action) ? { preferences: state.preferences } : state, action);

/** Thunks get `services`, and `connection` while a session is open. */
export const createAppStore = (services) =>
  configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { services, connection: null } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(records.middleware),
  });
