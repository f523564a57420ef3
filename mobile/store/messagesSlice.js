import { createSlice } from '@reduxjs/toolkit';
import { isMoot } from '../api/apiError';

/** The message at the foot, and alarm notices, which take turns at the top, faults first. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { count: 0, foot: null, notices: [] },
  reducers: {
    /** `{text, undo?}`, where `undo` is the action that would put things back. */
    messageShown(state, { payload }) {
      state.foot = { id: ++state.count, ...payload };
    },
    messageDismissed(state, { payload: id }) {
      if (state.foot?.id === id) state.foot = null;
    },
    noticeArrived(state, { payload }) {
      state.notices.push({ id: ++state.count, ...payload });
      state.notices.sort((a, b) => (b.severity === 'fault') - (a.severity === 'fault'));
    },
    noticeDismissed(state, { payload: id }) {
      state.notices = state.notices.filter((notice) => notice.id !== id);
    },
  },
});

export const { messageShown, messageDismissed, noticeArrived, noticeDismissed } =
  messagesSlice.actions;

/** Dispatches `action`, shows a failure at the foot, and resolves to whether it worked. */
export const reportingFailure = (action) => async (dispatch) => {
  try {
    await dispatch(action);
    return true;
  } catch (error) {
    if (!isMoot(error)) dispatch(messageShown({ text: error.message }));
    return false;
  }
};
