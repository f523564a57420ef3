import { createSlice } from '@reduxjs/toolkit';
import { isMoot } from '../api/apiError';

/** The message at the foot, and alarm notices, which take turns at the top, faults first. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { count: 0, foot: null, footerHeight: 0, notices: [] },
  reducers: {
    /** `{text, undo?, about?}`: `undo` is the action that puts back what `about` names. */
    messageShown(state, { payload }) {
      state.foot = { id: ++state.count, ...payload };
    },
    messageDismissed(state, { payload: id }) {
      if (state.foot?.id === id) state.foot = null;
    },
    /** The height of the open screen's pinned footer, which the message stays above. */
    footerMeasured(state, { payload }) {
      state.footerHeight = payload;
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

export const { messageShown, messageDismissed, footerMeasured, noticeArrived, noticeDismissed } =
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
