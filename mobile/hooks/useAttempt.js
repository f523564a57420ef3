import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isMoot } from '../api/apiError';
import { messageShown } from '../store/messagesSlice';

/** `[attempt, busy]`: `attempt(action)` dispatches it, and shows a failure at the foot. */
export function useAttempt() {
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);

  async function attempt(action) {
    setBusy(true);
    try {
      await dispatch(action);
    } catch (error) {
      if (!isMoot(error)) dispatch(messageShown({ text: error.message }));
    } finally {
      setBusy(false);
    }
  }

  return [attempt, busy];
}
