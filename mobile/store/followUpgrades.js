import { keepAppCurrent } from '../services/appUpdates';
import { selectIsDemo, selectReadOnly } from './selectors';

/** Keeps the web app at the server's version, without disturbing a demo or a command. */
export function followUpgrades({ getState, subscribe }) {
  keepAppCurrent({
    isPaused: () => selectIsDemo(getState()),
    isBusy: () =>
      Object.values(getState().pending)
        .flat()
        .some(({ revision }) => revision === undefined),
    onServerBack(listener) {
      let wasAway = selectReadOnly(getState());
      subscribe(() => {
        const isAway = selectReadOnly(getState());
        if (wasAway && !isAway) listener();
        wasAway = isAway;
      });
    },
  });
}
