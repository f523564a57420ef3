import assert from 'node:assert/strict';
import { it } from 'node:test';
import { RECORDS_KEPT } from '../../server/systems/bound-records.js';
import { onBothBackends } from '../support/backends.js';
import { until } from '../support/wait.js';
import { allAlarms } from './support/calls.js';

const limits = { reports: { max: Infinity, within: 1 } };

onBothBackends('A system’s records', { limits }, (context) => {
  async function count(table, system) {
    const sql = `SELECT COUNT(*) AS count FROM ${table} WHERE system_id = ?`;
    return (await context.server.services.db.one(sql, [system.id])).count;
  }

  it('are its newest 1,000 alarms and all active ones, whatever its unit sends', async () => {
    const { owner, unit, system } = await context.server.home({ raw: true });
    const quiet = await context.server.home({ raw: true });
    await quiet.unit.report({ faults: [{ code: 'E03' }] });
    await quiet.unit.report();
    for (let round = 0; round < 40; round++) {
      const faults = Array.from({ length: 50 }, (_, at) => ({ code: `X${round}-${at}` }));
      await unit.report({ faults: [{ code: 'E03' }, ...faults] });
    }
    await owner.stateWhen(system, ({ faults }) => faults.at(-1)?.code === 'X39-49');
    await until(async () => (await count('alarms', system)) === RECORDS_KEPT.alarms + 1);
    const codes = (await allAlarms(owner, system)).map(({ code }) => code);
    const isKept = (code) => codes.includes(code);
    assert.deepEqual(['E03', 'X19-49', 'X20-0'].map(isKept), [true, false, true]);
    assert.equal(await count('alarms', quiet.system), 1);
  });

  it('are its newest 10,000 entries of activity', async () => {
    const { owner, unit, system } = await context.server.home({ raw: true });
    await context.server.services.db.run(
      'INSERT INTO activity (system_id, at, document) SELECT ?, ?, value FROM json_each(?)',
      [system.id, Date.now(), JSON.stringify(Array(RECORDS_KEPT.activity + 600).fill('{}'))],
    );
    for (let change = 0; change <= 100; change++) await unit.report({ power: change % 2 === 1 });
    await until(async () => (await count('activity', system)) === RECORDS_KEPT.activity);
    assert.equal((await owner.get(`/systems/${system.id}/activity`))[0].source, 'wall');
  });
});
