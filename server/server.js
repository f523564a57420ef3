import { MINUTE, SECOND } from '#core';
import { createAccounts } from './accounts/accounts.js';
import { createAttempts } from './accounts/attempts.js';
import { logFailure, startChores } from './chores.js';
import { createHealth } from './health.js';
import { createApp } from './http/app.js';
import { WEB_BUILD } from './http/web-app.js';
import { LIMITS, createRateLimit } from './limits.js';
import { listening, urlOfServer } from './listen.js';
import { createLive } from './live/live.js';
import { createLog } from './log.js';
import { openDatabase } from './storage/database.js';
import { followNotices, probeWriting } from './storage/notices.js';
import { pruneStep } from './storage/prune.js';
import { clearUpStep } from './storage/removal.js';
import { createSystems } from './systems/systems.js';
import { createUnitLinks } from './systems/unit-links.js';

const LAST_REQUESTS_WAIT = 6 * SECOND;

const relayFor = async (parts) =>
  parts.settings.brokerUrl
    ? (await import('./relay/mosquitto.js')).mosquittoRelay(parts)
    : (await import('./relay/embedded.js')).embeddedRelay(parts);

/** Adds the parts that stand on the database and the relay, each after those that it uses. */
function assemble(parts) {
  parts.live = createLive(parts);
  /** Tells the owner's sockets, on this process and on any other. */
  parts.announce = (notice, system) => {
    parts.relay.tell(notice);
    return parts.live.show(notice, system);
  };
  parts.attempt = createAttempts(parts);
  parts.accounts = createAccounts(parts);
  parts.unitLinks = createUnitLinks(parts);
  parts.systems = createSystems(parts);
  parts.overCommandLimit = createRateLimit(parts.limits.commands, parts.now);
}

function startRelay({ relay, unitLinks, systems, live, log }) {
  const showNotice = async (payload) => live.show(JSON.parse(payload));
  return relay.start({
    onReport: (serial, payload) => unitLinks.receive(serial, payload, systems.takeReport),
    onNotice: (payload) =>
      showNotice(payload).catch((error) => logFailure(log, 'read a notice', error)),
    onGap() {
      live.reconnectAll();
      unitLinks.noteGap();
    },
  });
}

function choresOf({ db, now, limits, health, relay, live, systems, unitLinks }, freshNotices) {
  async function followOperator() {
    for (const notice of await freshNotices()) {
      if (notice.type === 'secret') relay.disconnect(notice.serial);
      else await live.show(notice);
    }
  }
  async function recover() {
    if (health.isAway('database')) {
      await probeWriting(db, now());
      health.noteBack('database');
    }
    if (health.isWhole()) await unitLinks.askForMissed();
  }
  return [
    { what: 'wake systems', every: 100, run: systems.wakeDue },
    { what: 'follow the operator’s tools', every: 250, run: followOperator },
    { what: 'recover from an outage', every: 500, run: recover },
    { what: 'delete removed systems’ records', every: SECOND, run: () => clearUpStep(db) },
    { what: 'delete old records', every: MINUTE, run: () => pruneStep(db, now(), limits) },
  ];
}

async function closeApp(app) {
  const cutOff = setTimeout(() => app.server.closeAllConnections(), LAST_REQUESTS_WAIT);
  await app.close();
  clearTimeout(cutOff);
}

/**
 * Starts the API, the web app and the relay. Resolves to their `url` and `relayUrl`, and `stop()`.
 * Tests and benchmarks may give their own clock, `limits` and log.
 */
export async function startServer(settings, options = {}) {
  const { now = Date.now, webRoot = WEB_BUILD } = options;
  const log = createLog(settings.logLevel, options.logDestination);
  const health = createHealth({ now, log });
  const parts = { settings, now, log, health, limits: { ...LIMITS, ...options.limits } };

  const closers = [];
  async function stop() {
    while (closers.length) await closers.pop()();
  }

  try {
    const onOutage = (cause) => health.noteAway('database', cause);
    parts.db = await openDatabase(settings, { onOutage });
    closers.push(parts.db.close);
    const freshNotices = await followNotices(parts.db);

    parts.relay = await relayFor(parts);
    assemble(parts);
    closers.push(parts.systems.drain, parts.relay.stop);
    const relayUrl = await startRelay(parts);

    const app = await createApp(parts, webRoot);
    closers.push(() => closeApp(app));
    const address = { host: settings.host, port: settings.port };
    await listening(() => app.listen(address), address, 'HVAC_PORT');
    closers.push(startChores(choresOf(parts, freshNotices), log));

    const url = urlOfServer(app.server, 'http', settings);
    log.info({ url, relayUrl }, `Serving ${url}, with the relay at ${relayUrl}`);
    return { url, relayUrl, stop, parts, routes: app.routeList };
  } catch (error) {
    await stop();
    throw error;
  }
}
