import { installIfNeeded } from './install.js';
import { expo, node, script } from './run.js';
import { buildWebIfStale } from './web-build.js';

// npm run phone [-- FLAG...]: the flags go to `expo start`.

const host = process.env.HVAC_HOST || '0.0.0.0';
const port = process.env.HVAC_PORT || '8080';

await script(async () => {
  await installIfNeeded();
  await buildWebIfStale();
  console.log(`The server listens on ${host}:${port}, unencrypted, for phones on your network.`);
  console.log('Anyone on that network can reach it. Ctrl-C stops it and Expo.\n');

  const stopping = new AbortController();
  const { signal } = stopping;
  const stop = () => stopping.abort();
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, stop);

  // The keyboard is Expo's: it prints the QR code only on a terminal of its own.
  const both = [
    node(['bin/hvac-zone-control.js', 'try'], {
      env: { HVAC_HOST: host },
      stdio: ['ignore', 'inherit', 'inherit'],
      signal,
    }),
    expo(['start', '--go', ...process.argv.slice(2)], {
      env: { EXPO_PUBLIC_API_PORT: port },
      signal,
    }),
  ];
  // Neither is of use without the other.
  const ends = await Promise.allSettled(both.map((running) => running.finally(stop)));
  const failure = ends.find(({ reason }) => reason && reason.name !== 'AbortError');
  if (failure) throw failure.reason;
});
