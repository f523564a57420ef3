import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { reportingFailure } from '../store/messagesSlice';
import { useOneAtATime } from './useOneAtATime';

// A quick answer can move another row under the finger before the second half of a double tap.
const DOUBLE_TAP = 400;

const doubleTapOver = () => new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP));

/**
 * `[run, busy]`: `run(action)` dispatches it, shows a failure at the foot, and resolves to whether
 * it worked. While `busy`, another `run` dispatches nothing.
 */
export function useAction() {
  const dispatch = useDispatch();
  const oneAtATime = useOneAtATime();
  const [busy, setBusy] = useState(false);

  const run = (action) =>
    oneAtATime(async () => {
      setBusy(true);
      const [worked] = await Promise.all([dispatch(reportingFailure(action)), doubleTapOver()]);
      setBusy(false);
      return worked;
    });

  return [run, busy];
}
