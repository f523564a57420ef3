import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isMoot } from '../api/apiError';
import { messageShown } from '../store/messagesSlice';

/** `[run, busy]`: `run(action)` dispatches it, and shows a failure at the foot. */
export function useAction() {
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);

  async function run(action) {
    setBusy(true);
    try {
      await dispatch(action);
    } catch (error) {
      if (!isMoot(error)) dispatch(messageShown({ text: error.message }));
    } finally {
      setBusy(false);
    }
  }

  return [run, busy];
}
