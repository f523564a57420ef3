import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { NO_ANSWER_MESSAGE } from '#core';
import { until } from '../../support/wait.js';
import { allAlarms, post } from './calls.js';

// A report that a dying server took with it is made up for only by the unit's next one.
const PATIENCE = { timeout: 90_000 };

/** Notes each command that reaches a stand-in, and the report with which it answers. */
function overhear({ link }) {
  const [arrived, answers] = [[], new Map()];
  link.on('command', (payload) => arrived.push(JSON.parse(payload).id));
  const { send } = link;
  link.send = (report) => {
    if (report.result) answers.set(report.result.id, report);
    send(report);
  };
  return { arrived, answers };
}

/** A home that keeps servers busy, and remembers all that they acknowledged. */
export async function busyHome(server, owner) {
  const unit = await server.standIn();
  const system = await owner.pair(unit, { name: '0' });
  const { arrived, answers } = overhear(unit);
  const commands = [];
  const cleared = [];
  let named = 0;
  let fault = null;

  async function setTarget(client) {
    const zones = [{ zoneId: system.zones[0].id, targetC: 15 + (commands.length % 15) }];
    const { status, body } = await post(client, system, 'zones', { zones });
    if (status === 202) commands.push(body);
    else assert.equal(status, 429);
  }

  async function rename(client) {
    assert.ok(Number((await client.state(system)).name) >= named, 'A name was lost');
    await client.patch(`/systems/${system.id}`, { name: String(named + 1) });
    named += 1;
  }

  /** One step in a fault's life: raised, seen, acknowledged, ended, seen to clear. */
  async function moveFault(client) {
    if (!fault) {
      fault = { code: `K${cleared.length}` };
      return unit.raiseFault(fault.code);
    }
    const active = (await client.state(system)).alarms.find(({ code }) => code === fault.code);
    if (active && !fault.id) {
      fault.id = (await client.post(`/alarms/${active.id}/ack`)).id;
      unit.clearFault(fault.code);
    } else if (!active && fault.id) {
      cleared.push(fault);
      fault = null;
    }
    return undefined;
  }

  async function checkCommands() {
    const ids = commands.map(({ id }) => id);
    assert.equal(new Set(arrived).size, arrived.length, 'A command was sent twice');
    assert.deepEqual(
      arrived.filter((id) => ids.includes(id)),
      ids.filter((id) => arrived.includes(id)),
      'A command was overtaken by a later one',
    );
    for (const { result } of answers.values()) assert.ok(result.ok, result.reason);
    for (const sent of commands) {
      const { id, status, reason, payload } = await owner.outcome(sent);
      if (status === 'failed') assert.equal(reason, NO_ANSWER_MESSAGE);
      else assert.equal(answers.get(id).zones[0].targetC, payload.zones[0].targetC);
    }
  }

  async function checkAlarms() {
    await until(() => !fault || moveFault(owner).then(() => false), PATIENCE);
    const alarms = (await allAlarms(owner, system)).filter(({ code }) => code.startsWith('K'));
    assert.deepEqual(
      alarms.reverse().map(({ id, code, acknowledged }) => ({ id, code, acknowledged })),
      cleared.map((each) => ({ ...each, acknowledged: true })),
    );
  }

  return {
    /** Resolves once one more name, answer and cleared fault have gone through. */
    progress() {
      const counts = () => [named, answers.size, cleared.length];
      const before = counts();
      return until(() => counts().every((count, at) => count > before[at]), PATIENCE);
    },

    /** Works through `client` until its server goes, or `signal` says to stop. */
    async work(client, signal) {
      async function repeat(step) {
        try {
          while (!signal?.aborted) await step(client).then(() => sleep(40));
        } catch (error) {
          // Only a lost connection, which fetch gives as a TypeError with a cause, is expected.
          if (!(error instanceof TypeError && error.cause)) throw error;
        }
      }
      await Promise.all([setTarget, rename, moveFault].map(repeat));
    },

    /** Nobody touches the unit: it has to have come back by itself. */
    async check() {
      await until(() => unit.link.status === 'connected', PATIENCE);
      await Promise.all([checkCommands(), checkAlarms(), rename(owner)]);
      assert.equal((await owner.command(system, 'power', { power: false })).status, 'confirmed');
      assert.equal(unit.equipment().power, false);
    },
  };
}
