import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runCli } from '../support/processes.js';
import { serverFor } from '../support/scoped.js';
import { until } from '../support/wait.js';

const REMOVALS = {
  'its owner removes the system': ({ owner, system }) => owner.delete(`/systems/${system.id}`),
  'the account is deleted': ({ owner }) => owner.delete('/account'),
  'the operator unlinks it': ({ unit }, server) => runCli(['unlink', unit.serial], server.env),
  'it returns after its system was removed': async ({ owner, unit, system }) => {
    await unit.unplug();
    await owner.delete(`/systems/${system.id}`);
    unit.plug();
  },
};

for (const [when, remove] of Object.entries(REMOVALS)) {
  it(`takes the plan off a unit when ${when}`, async (t) => {
    const server = await serverFor(t);
    const [owner, unit] = [await server.signUp(), await server.standIn()];
    const planIds = [];
    unit.link.on('command', (payload) => planIds.push(JSON.parse(payload).plan?.id));
    const system = await owner.pair(unit);
    await owner.stateWhen(system, ({ planOnUnit }) => planOnUnit === 'current');
    assert.ok(!planIds.includes(null));
    await remove({ owner, unit, system }, server);
    // Sooner than the unit's next routine report.
    await until(() => planIds.includes(null), { timeout: 20_000 });
  });
}
