import { startServer } from '../../server/server.js';
import { lockFolder } from './folder-lock.js';
import { stopRequested } from './signals.js';

/**
 * Runs a server, and the units that `startUnits` starts beside it, until the process is asked to
 * stop. `startUnits` is given the `server`, the units' `relay` options, `atStop(close)`, and the
 * promise `stopping`.
 */
export async function withOwnServer(settings, startUnits) {
  const stopping = stopRequested();
  const unlock = lockFolder(settings.dataDir);
  const server = await startServer(settings, { logDestination: process.stderr });
  // The embedded relay is this very process, reached by an address that its certificate lacks.
  const tls = { rejectUnauthorized: Boolean(settings.brokerUrl) };
  const relay = { relayUrl: server.relayUrl, tls };
  const closers = [unlock, server.stop];
  try {
    await startUnits({ server, relay, stopping, atStop: (close) => closers.push(close) });
    await stopping;
  } finally {
    for (const close of closers.reverse()) await close();
  }
}
