import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { promisify } from 'node:util';
import { serverFor } from '../support/scoped.js';
import { tokenOf } from './support/household.js';

const skip = spawnSync('curl', ['--version']).error ? 'curl is not installed' : false;

it('reads and switches a zone by the API page’s example', { skip }, async (t) => {
  const page = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const [, example] = /## Tokens.*?```sh\n(.*?)```/s.exec(page);
  const server = await serverFor(t);
  const { owner, system } = await server.home({ raw: true, autoAnswer: true });
  await owner.command(system, 'zones', { zones: [{ zoneId: system.zones[0].id, on: false }] });
  const env = {
    PATH: process.env.PATH,
    API: server.url,
    TOKEN: (await tokenOf(owner, 'control')).token,
  };

  const { stdout } = await promisify(execFile)('sh', ['-ec', example], { env });

  assert.match(stdout, /Living room/);
  await owner.stateWhen(system, ({ zones: [zone] }) => zone.on && zone.targetC === 22);
});
