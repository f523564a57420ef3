import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { launch, makeTempDir, removeDir } from './processes.js';
import { startTestServer } from './server.js';
import { freePort } from './wait.js';

const inside = (dir, tail = '') =>
  existsSync(dir) ? readdirSync(dir).map((name) => join(dir, name, tail)) : [];
const find = (name, dirs) => dirs.map((dir) => join(dir, name)).find(existsSync);

const BINS = [
  ...process.env.PATH.split(delimiter),
  '/usr/sbin',
  ...inside('/usr/lib/postgresql', 'bin'),
];

export const program = (name) => find(name, BINS);

// The plugin must be of the same version as the Mosquitto that comes first on the PATH.
const LIB = join(program('mosquitto') ?? '/', '../../lib');
export const PLUGIN = find('mosquitto_dynamic_security.so', [LIB, ...inside(LIB)]);
const INSTALLED = PLUGIN && ['initdb', 'postgres', 'mosquitto', 'mosquitto_ctrl'].every(program);

/** A program in a folder of its own. Neither PostgreSQL nor Mosquitto will stay root. */
async function createService() {
  const dir = await makeTempDir();
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (user.uid) chownSync(dir, user.uid, user.gid);
  const start = (name, args) => launch(program(name), args, { cwd: dir, ...user });
  async function run(name, args) {
    const child = start(name, args);
    assert.equal(await child.exited, 0, child.stderr);
  }
  async function daemon(name, args, ready) {
    let running;
    const service = {
      start: () => (running = start(name, args)).printed(ready),
      stop: () => running.stop('SIGINT'),
      close: () => service.stop().then(() => removeDir(dir)),
    };
    await service.start();
    return service;
  }
  return { dir, port: String(await freePort()), run, daemon };
}

export async function startPostgres() {
  const { dir, port, run, daemon } = await createService();
  await run('initdb', [
    '-D',
    'data',
    '-U',
    'hvac',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  ]);
  const args = ['-D', 'data', '-h', '127.0.0.1', '-p', port, '-k', dir];
  const service = await daemon('postgres', args, /ready to accept connections/);
  return { ...service, url: `postgres://hvac@127.0.0.1:${port}/postgres` };
}

/** Set up as docs/operating.md says; with a certificate's `{cert, key}`, over TLS. */
export async function startMosquitto(tls) {
  const { dir, port, run, daemon } = await createService();
  const settings = [
    `listener ${port} 127.0.0.1`,
    ...Object.entries(tls ?? {}).map(([kind, file]) => {
      writeFileSync(join(dir, kind), readFileSync(file), { mode: 0o644 });
      return `${kind}file ${join(dir, kind)}`;
    }),
    `plugin ${PLUGIN}`,
    `plugin_opt_config_file ${join(dir, 'access.json')}`,
    'set_tcp_nodelay true',
    'max_packet_size 65536',
    'retain_available false',
    'max_queued_messages 20000',
  ];
  writeFileSync(join(dir, 'mosquitto.conf'), `${settings.join('\n')}\n`, { mode: 0o644 });
  await run('mosquitto_ctrl', ['dynsec', 'init', 'access.json', 'hvac', 'test-password']);
  // What the manual's `addRoleACL` lines do, without the wait that each of them takes.
  const accessFile = join(dir, 'access.json');
  const access = JSON.parse(readFileSync(accessFile, 'utf8'));
  const manual = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  for (const [, acltype, topic] of manual.matchAll(/addRoleACL admin (\w+) '(.+)' allow/g)) {
    access.roles[0].acls.push({ acltype, topic, allow: true });
  }
  writeFileSync(accessFile, JSON.stringify(access));
  const service = await daemon('mosquitto', ['-c', 'mosquitto.conf'], /running/);
  return { ...service, url: `mqtt${tls ? 's' : ''}://hvac:test-password@127.0.0.1:${port}` };
}

function suite(title, shared, options, define) {
  describe(title, () => {
    const context = { shared };
    before(async () => {
      const [postgres, mosquitto] = shared
        ? await Promise.all([startPostgres(), startMosquitto()])
        : [];
      const env = shared ? { HVAC_DATABASE_URL: postgres.url, HVAC_BROKER_URL: mosquitto.url } : {};
      Object.assign(context, { postgres, mosquitto, env });
      context.server = await startTestServer({ ...options, env: { ...env, ...options.env } });
    });
    after(async () => {
      await context.server?.close();
      await Promise.all([context.postgres?.close(), context.mosquitto?.close()]);
    });
    define(context);
  });
}

/** `define(context)` declares tests, which find `server`, `env`, `postgres` and `mosquitto` in it. */
export function onSharedBackends(title, options, define) {
  const name = `${title}, on PostgreSQL and Mosquitto`;
  if (INSTALLED) return suite(name, true, options, define);
  const missing = 'PostgreSQL or Mosquitto is not installed';
  return it(name, { skip: process.env.CI !== 'true' && missing }, () => assert.fail(missing));
}

export function onBothBackends(title, options, define) {
  suite(`${title}, on SQLite and the embedded relay`, false, options, define);
  onSharedBackends(title, options, define);
}
