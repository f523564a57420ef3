import { MINUTE, SECOND } from '@hvac-zone-control/core';

// The first screen and the first tap go before this.
const START_AFTER = 2 * SECOND;
const CHECK_EVERY = 10 * MINUTE;

// Whatever fails here is tried again at the next check.
const ignore = () => undefined;

/** Whether a reload would bring another script. The service worker, if any, answers both. */
async function isOutdated() {
  const running = document.querySelector('script[src^="/app/_expo/"]').getAttribute('src');
  const page = await (await fetch('/app/index.html')).text();
  // A proxy's error page is no new version.
  return page.includes('/app/_expo/') && !page.includes(running);
}

const isFillingIn = () =>
  document.querySelector('[aria-modal=true]') !== null ||
  [...document.querySelectorAll('input')].some((input) => input.value && input.dataset.typedIn);

/**
 * Installs the service worker, where the browser allows one, and loads the page afresh once the
 * server has a new version of it. Nothing is asked while `isPaused()`, and the reload waits while
 * `isBusy()` or a form is being filled in. `onServerBack(listener)` tells of a possible upgrade.
 */
export function keepAppCurrent({ isPaused, isBusy, onServerBack }) {
  const workers = navigator.serviceWorker;
  let waiting;

  function reloadIfFree() {
    if (isPaused() || isBusy() || isFillingIn()) return;
    clearInterval(waiting);
    window.location.reload();
  }

  async function compare() {
    if (isPaused()) return;
    if (await isOutdated().catch(ignore)) waiting ??= setInterval(reloadIfFree, SECOND / 2);
  }

  function check() {
    if (isPaused() || document.hidden) return;
    workers
      ?.register('/app/service-worker.js', { scope: '/' })
      .then((registration) => registration.update())
      .catch(ignore);
    compare();
  }

  document.addEventListener('input', ({ target }) => (target.dataset.typedIn = 'true'));
  workers?.addEventListener('controllerchange', compare);
  setTimeout(() => {
    check();
    onServerBack(check);
    document.addEventListener('visibilitychange', check);
    setInterval(check, CHECK_EVERY);
  }, START_AFTER);
}
