import { MINUTE, SECOND } from '#core';
import { createAccounts } from './accounts/accounts.js';
import { createAttempts } from './accounts/attempts.js';
import { logFailure, startJobs } from './jobs.js';
import { createHealth } from './health.js';
import { createApp } from './http/app.js';
import { WEB_BUILD } from './http/web-app.js';
import { LIMITS, createRateLimit } from './limits.js';
import { listening, urlOfServer } from './listen.js';
import { createLive } from './live/live.js';
import { createLog } from './log.js';
import { openDatabase } from './storage/database.js';
import { followAnnouncements, probeWriting } from './storage/announcements.js';
import { pruneBatch } from './storage/prune.js';
import { purgeRemovedBatch } from './storage/removal.js';
import { createSystems } from './systems/systems.js';
import { createUnitLinks } from './systems/unit-links.js';

const LAST_REQUESTS_WAIT = 6 * SECOND;

const relayFor = async (services) =>
  services.settings.brokerUrl
    ? (await import('./relay/mosquitto.js')).mosquittoRelay(services)
    : (await import('./relay/embedded.js')).embeddedRelay(services);

/** Adds the services that stand on the database and the relay, each after those that it uses. */
function assemble(services) {
  services.live = createLive(services);
  /** Tells the owner's sockets, on this process and on any other. */
  services.announce = (announcement, system) => {
    services.relay.tell(announcement);
    return services.live.show(announcement, system);
  };
  services.attempt = createAttempts(services);
  services.accounts = createAccounts(services);
  services.unitLinks = createUnitLinks(services);
  services.systems = createSystems(services);
  services.overCommandLimit = createRateLimit(services.limits.commands, services.now);
}

function startRelay({ relay, unitLinks, systems, live, log }) {
  const showAnnouncement = async (payload) => live.show(JSON.parse(payload));
  return relay.start({
    onReport: (serial, payload) => unitLinks.receive(serial, payload, systems.takeReport),
    onAnnouncement: (payload) =>
      showAnnouncement(payload).catch((error) => logFailure(log, 'read an announcement', error)),
    onGap() {
      live.reconnectAll();
      unitLinks.noteGap();
    },
  });
}

function jobsOf({ db, now, limits, health, relay, live, systems, unitLinks }, freshAnnouncements) {
  async function followOperator() {
    for (const announcement of await freshAnnouncements()) {
      if (announcement.type === 'secret') relay.disconnect(announcement.serial);
      else await live.show(announcement);
    }
  }
  async function recover() {
    if (health.isDown('database')) {
      await probeWriting(db, now());
      health.noteUp('database');
    }
    if (health.isUp()) await unitLinks.askForMissed();
  }
  return [
    { what: 'wake systems', every: 100, run: systems.wakeDue },
    { what: 'follow the operator’s tools', every: 250, run: followOperator },
    { what: 'recover from an outage', every: 500, run: recover },
    { what: 'delete removed systems’ records', every: SECOND, run: () => purgeRemovedBatch(db) },
    { what: 'delete old records', every: MINUTE, run: () => pruneBatch(db, now(), limits) },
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
  const services = { settings, now, log, health, limits: { ...LIMITS, ...options.limits } };

  const closers = [];
  async function stop() {
    while (closers.length) await closers.pop()();
  }

  try {
    const onOutage = (cause) => health.noteDown('database', cause);
    services.db = await openDatabase(settings, { onOutage });
    closers.push(services.db.close);
    const freshAnnouncements = await followAnnouncements(services.db);

    services.relay = await relayFor(services);
    assemble(services);
    closers.push(services.systems.drain, services.relay.stop);
    const relayUrl = await startRelay(services);

    const app = await createApp(services, webRoot);
    closers.push(() => closeApp(app));
    const address = { host: settings.host, port: settings.port };
    await listening(() => app.listen(address), address, 'HVAC_PORT');
    closers.push(startJobs(jobsOf(services, freshAnnouncements), log));

    const url = urlOfServer(app.server, 'http', settings);
    log.info({ url, relayUrl }, `Serving ${url}, with the relay at ${relayUrl}`);
    return { url, relayUrl, stop, services, routes: app.routeList };
  } catch (error) {
    await stop();
    throw error;
  }
}
