import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { it } from 'node:test';
import { createStandInDriver } from '../../unit/drivers/stand-in.js';
import { runUnit } from '../../unit/unit.js';
import { createInbox } from '../support/wait.js';

it('carries out only commands that are in time, for this boot, and possible', async (t) => {
  const { items, next } = createInbox();
  const link = Object.assign(new EventEmitter(), { send: (report) => items.push(report) });
  t.after(runUnit({ link, driver: createStandInDriver({}) }));
  const { boot } = await next();
  async function outcomeOf(fields) {
    const command = {
      v: 1,
      id: `c${items.length}`,
      boot,
      notAfterUptimeMs: 1e9,
      set: { power: false },
      ...fields,
    };
    link.emit('command', JSON.stringify(command));
    const { result, power } = await next((report) => report.result);
    return [result.ok, power];
  }
  link.emit('command', 'not JSON');
  assert.deepEqual(await outcomeOf({ notAfterUptimeMs: -1 }), [false, true]);
  assert.deepEqual(await outcomeOf({ boot: 'earlier' }), [false, true]);
  assert.deepEqual(await outcomeOf({ set: { power: false, zones: [{ index: 8 }] } }), [
    false,
    true,
  ]);
  assert.deepEqual(await outcomeOf({}), [true, false]);
});
