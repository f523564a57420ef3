import { SECOND } from '#core';
import { createAccounts } from './accounts/accounts.js';
import { createAttempts } from './accounts/attempts.js';
import { createClock, timeSourceOf } from './clock.js';
import { createEvents } from './events.js';
import { FEATURES } from './features.js';
import { logFailure, startJobs } from './jobs.js';
import { createHealth } from './health.js';
import { tuneHeap } from './heap.js';
import { createApp } from './http/app.js';
import { WEB_BUILD } from './http/web-app.js';
import { LIMITS, createRateLimit } from './limits.js';
import { listening, urlOfServer } from './listen.js';
import { createLive } from './live/live.js';
import { createLog } from './log.js';
import { openDatabase } from './storage/database.js';
import { followAnnouncements } from './storage/announcements.js';
import { lastSavedAt } from './storage/systems.js';
import { createSystems } from './systems/systems.js';
import { createUnitLinks } from './systems/unit-links.js';

const LAST_REQUESTS_WAIT = 6 * SECOND;

const relayFor = async (services) =>
  services.settings.brokerUrl
    ? (await import('./relay/mosquitto.js')).mosquittoRelay(services)
    : (await import('./relay/embedded.js')).embeddedRelay(services);

/** Adds the services that stand on the database and the relay, each after those that it uses. */
function addServices(services) {
  /** Tells the listeners for announcements, in this process and in any other. */
  services.announce = (announcement, system) => {
    services.relay.tell(announcement);
    return services.events.emit('announcement', announcement, system);
  };
  services.live = createLive(services);
  services.attempt = createAttempts(services);
  services.accounts = createAccounts(services);
  services.unitLinks = createUnitLinks(services);
  services.systems = createSystems(services);
  services.overCommandLimit = createRateLimit(services.limits.commands, services.clock.steady);

  services.events.on('announcement', services.live.show);
  services.events.on('gap', services.live.reconnectAll);
}

function startRelay({ relay, unitLinks, systems, events, log }) {
  const hear = async (payload) => events.emit('announcement', JSON.parse(payload));
  return relay.start({
    onReport: (serial, payload) => unitLinks.receive(serial, payload, systems.takeReport),
    onAnnouncement: (payload) =>
      hear(payload).catch((error) => logFailure(log, 'read an announcement', error)),
    onGap: () => events.emit('gap'),
  });
}

async function followOperator({ db, relay, events, jobs }) {
  const freshAnnouncements = await followAnnouncements(db);
  async function run() {
    for (const announcement of await freshAnnouncements()) {
      if (announcement.type === 'secret') relay.disconnect(announcement.serial);
      else await events.emit('announcement', announcement);
    }
  }
  jobs.push({ what: 'follow the operator’s tools', every: 250, run });
}

async function closeApp(app) {
  const cutOff = setTimeout(() => app.server.closeAllConnections(), LAST_REQUESTS_WAIT);
  await app.close();
  clearTimeout(cutOff);
}

/**
 * Starts the API, the web app and the relay. Resolves to their `url` and `relayUrl`, and `stop()`.
 * Tests and benchmarks may give their own `limits`, log and time: `now`, and more as in clock.js.
 */
export async function startServer(settings, options = {}) {
  tuneHeap();
  const { webRoot = WEB_BUILD } = options;
  const log = createLog(settings.logLevel, options.logDestination);
  const timeSource = timeSourceOf(options);
  const { now } = timeSource;
  const clock = createClock(timeSource, log);
  const health = createHealth({ clock, log });
  const events = createEvents(log);
  const limits = { ...LIMITS, ...options.limits };
  const services = { settings, limits, log, now, clock, health, events, jobs: [] };

  const closers = [];
  async function stop() {
    while (closers.length) await closers.pop()();
  }

  try {
    const onOutage = (cause) => health.noteDown('database', cause);
    services.db = await openDatabase(settings, { onOutage });
    closers.push(services.db.close);
    clock.compareWith((await lastSavedAt(services.db)) ?? now());

    services.relay = await relayFor(services);
    addServices(services);
    await followOperator(services);
    for (const addFeature of FEATURES) await addFeature(services);
    closers.push(services.systems.drain, services.relay.stop);
    const relayUrl = await startRelay(services);

    const app = await createApp(services, webRoot);
    closers.push(() => closeApp(app));
    const address = { host: settings.host, port: settings.port };
    await listening(() => app.listen(address), address, 'HVAC_PORT');
    closers.push(startJobs(services.jobs, log), () => events.emit('stopping'));

    const url = urlOfServer(app.server, 'http', settings);
    log.info({ url, relayUrl }, `Serving ${url}, with the relay at ${relayUrl}`);
    return { url, relayUrl, stop, services, routes: app.routeList };
  } catch (error) {
    await stop();
    throw error;
  }
}
