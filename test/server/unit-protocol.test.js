import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothBackends } from '../support/backends.js';
import { connectAs } from '../support/raw-unit.js';
import { createInbox } from '../support/wait.js';
import { post } from './support/calls.js';

// The clock stands still, so that deadlines can be checked to the millisecond.
const NOW = Date.now();

/** The least that docs/unit-protocol.md asks of a unit, with none of the project's own code. */
async function minimalHome(server, answerToAsking) {
  const [credentials] = await server.provision();
  const { serial } = credentials;
  const client = await connectAs(server.relayUrl, credentials);
  const commands = createInbox();
  let seq = 0;
  const report = (more) =>
    client.publishAsync(
      `units/${serial}/report`,
      JSON.stringify({
        v: 1,
        boot: 'a',
        seq: ++seq,
        uptimeMs: 5000,
        type: 'floor',
        power: true,
        zones: [{ index: 1, on: true }],
        ...more,
      }),
      { qos: 1 },
    );
  client.on('message', (_topic, payload, { qos, retain }) => {
    const command = JSON.parse(payload);
    if (Object.keys(command.set).length) commands.items.push({ ...command, qos, retain });
    else report(answerToAsking?.(command));
  });
  await client.subscribeAsync(`units/${serial}/command`, { qos: 1 });
  const owner = await server.signUp();
  return { owner, report, commands, system: await owner.pair(credentials) };
}

onBothBackends('The unit protocol', { clock: { now: () => NOW } }, (context) => {
  for (const [manner, answer] of [
    ['with', ({ id }) => ({ result: { id, ok: true } })],
    ['without'],
  ]) {
    it(`pairs and commands a unit that answers an empty set ${manner} a result`, async () => {
      const { owner, report, commands, system } = await minimalHome(context.server, answer);
      const sent = await owner.send(system, 'power', { power: false });
      assert.deepEqual(await commands.next(), {
        v: 1,
        id: sent.id,
        boot: 'a',
        notAfterUptimeMs: 15_000,
        set: { power: false },
        qos: 1,
        retain: false,
      });
      await report({ power: false, result: { id: sent.id, ok: true } });
      assert.equal((await owner.outcome(sent)).revision, (await owner.state(system)).revision);
    });
  }

  it('lets expiresAt shorten the deadline, and never stretch it', async () => {
    const { owner, commands, system } = await minimalHome(context.server);
    for (const [after, deadline] of [
      [3000, 8000],
      [60_000, 15_000],
    ]) {
      await post(
        owner,
        system,
        'power',
        { power: false },
        { expiresAt: new Date(NOW + after).toISOString() },
      );
      assert.equal((await commands.next()).notAfterUptimeMs, deadline);
    }
  });

  it('takes only the result from an older report or an earlier boot', async () => {
    const { owner, report, system } = await minimalHome(context.server);
    await report({
      boot: 'b',
      seq: 5,
      zones: [{ index: 1, on: false, name: 'Late', ambientC: 154.7 }],
      extra: 1,
    });
    await owner.stateWhen(system, ({ zones }) => !zones[0].on);
    for (const old of [
      { boot: 'b', seq: 4 },
      { boot: 'a', seq: 99 },
    ]) {
      const sent = await owner.send(system, 'power', { power: false });
      await report({ ...old, result: { id: sent.id, ok: false, reason: 'Locked' } });
      assert.equal((await owner.outcome(sent)).reason, 'Locked');
      const [{ on, name, ambientC }] = (await owner.state(system)).zones;
      assert.deepEqual([on, name, ambientC], [false, 'Zone 1', null]);
    }
  });
});
