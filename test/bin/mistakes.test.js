import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CLI, runCli } from '../support/processes.js';
import { serverFor } from '../support/scoped.js';

it('says what is wrong in one line', async (t) => {
  const server = await serverFor(t);
  const unit = ['unit', '--driver', 'stand-in', '--serial', 'A00000000000', '--relay'];
  async function assertSays(args, env, message) {
    const { code, stderr } = await runCli(args, { ...server.env, ...env });
    assert.deepEqual([code, stderr.trim().split('\n').length], [1, 1], stderr);
    assert.match(stderr, message);
  }
  await assertSays(['serve'], { HVAC_RELAY_PORT: '0' }, /in use.*HVAC_PORT/);
  await assertSays(['serve'], { HVAC_PORT: 'eighty' }, /HVAC_PORT must be/);
  await assertSays(['serve'], { HVAC_PORT: '0' }, /in use.*HVAC_RELAY_PORT/);
  await assertSays(['serve'], { HVAC_TLS_CERT: CLI }, /Set both/);
  await assertSays(['serve'], { HVAC_DATABASE_URL: 'mysql://db' }, /must be a URL/);
  await assertSays(['unlink', 'A00000000000'], {}, /No account has/);
  await assertSays([...unit, 'mqtt://relay.invalid'], {}, /unencrypted/);
  await server.services.db.run("INSERT INTO knex_migrations (name) VALUES ('999-later')");
  await assertSays(['serve'], {}, /newer version/);
});
