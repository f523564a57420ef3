import { join } from 'node:path';
import { provision, registerUnits } from '../../server/operator.js';
import { newUnitCredentials } from '../../server/secrets.js';
import { startServer } from '../../server/server.js';
import { readSettings } from '../../server/settings.js';
import { createMutex } from '../../server/mutex.js';
import { startStandIn } from '../../unit/stand-in/stand-in.js';
import { createClient, signUp } from './client.js';
import { createClock } from './clock.js';
import { launchCli, makeTempDir, removeDir } from './processes.js';
import { startRawUnit } from './raw-unit.js';
import { freePort } from './wait.js';

export { createClock };

async function runHere(env, { clock, limits, webRoot }, logLines) {
  const logDestination = { write: (line) => logLines.push(line) };
  return startServer(readSettings(env), { ...clock, limits, webRoot, logDestination });
}

async function runAsProcess(env, { launch = launchCli }, logLines) {
  const cli = launch(['serve'], env);
  cli.child.stdout.on('data', (text) => logLines.push(text));
  const [, url, relayUrl] = await cli.printed(/"url":"(.+?)","relayUrl":"(.+?)"/);
  return { url, relayUrl, stop: cli.stop, cli };
}

/**
 * A real server on free loopback ports, with its data in a temporary folder.
 *
 * Options: `env` for more settings; `ownProcess` to run it through the command line; otherwise
 * `limits`, `webRoot` and `clock`. `close()` stops it and every unit that it started.
 */
export async function startTestServer(options = {}) {
  const dir = await makeTempDir();
  const env = {
    HVAC_PORT: String(await freePort()),
    HVAC_RELAY_PORT: String(await freePort()),
    HVAC_DATA_DIR: join(dir, 'data'),
    ...options.env,
  };
  const { clock = createClock(), ownProcess } = options;
  const logLines = [];
  const units = [];
  const exclusively = createMutex();
  let running = null;

  const server = {
    dir,
    env,
    clock,
    log: () => logLines.join(''),

    /** Starts it again after `stop`, on the same ports and data. */
    async start() {
      running = await (ownProcess ? runAsProcess : runHere)(env, { ...options, clock }, logLines);
      const { url, relayUrl, services, routes, cli } = running;
      Object.assign(server, { url, relayUrl, services, routes, cli, anonymous: createClient(url) });
    },
    /** `signal` is for a server in its own process. */
    async stop(signal) {
      const stopping = running;
      running = null;
      return stopping?.stop(signal);
    },
    async restart(signal) {
      await server.stop(signal);
      await server.start();
    },
    async close() {
      await Promise.all(units.map((unit) => unit.stop()));
      await server.stop();
      await removeDir(dir);
    },

    signUp: (form, headers) => signUp(server.url, form, headers),
    // Two SQLite connections in one process would block each other, so there is only ever one.
    async provision(count = 1) {
      if (!running?.services)
        return exclusively(env, () => provision(readSettings(env), { count }));
      const fresh = Array.from({ length: count }, () => newUnitCredentials());
      await registerUnits(running.services, fresh);
      return fresh;
    },

    /** A connected stand-in with its credentials; unit/stand-in/stand-in.js has its handles. */
    async standIn({ credentials, ...more } = {}) {
      const own = credentials ?? (await server.provision())[0];
      const unit = { ...own, ...startStandIn({ relayUrl: server.relayUrl, ...own, ...more }) };
      units.push(unit);
      await unit.connected();
      return unit;
    },
    async rawUnit({ credentials, ...more } = {}) {
      const own = credentials ?? (await server.provision())[0];
      const unit = await startRawUnit(server.relayUrl, own, more);
      units.push(unit);
      return unit;
    },
    /** A new owner with one paired system, on a stand-in or, with `raw`, a raw unit. */
    async home({ raw, timeZone, ...more } = {}) {
      const owner = await server.signUp();
      const unit = await (raw ? server.rawUnit(more) : server.standIn(more));
      return { owner, unit, system: await owner.pair(unit, { timeZone }) };
    },
  };
  await server.start();
  return server;
}
