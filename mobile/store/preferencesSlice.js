import { createSlice } from '@reduxjs/toolkit';

export const DEFAULT_PREFERENCES = { theme: 'dark', alerts: true, serverUrl: null };

/** Choices that belong to this phone rather than to the account. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { preferencesChanged } = preferencesSlice.actions;
