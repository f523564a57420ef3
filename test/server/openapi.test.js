import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { OPENAPI_FILE, describeApi } from '../../scripts/openapi.js';
import { serverFor } from '../support/scoped.js';

const committed = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

it('has a current OpenAPI file', () => {
  const current = JSON.parse(JSON.stringify(describeApi()));
  assert.deepEqual(committed, current, 'Run: node scripts/openapi.js');
});

it('describes the fields that the server really answers with', async (t) => {
  const server = await serverFor(t);
  const { owner, unit, system } = await server.home();
  unit.raiseFault('W02');
  const [Zone] = system.zones;
  const first = async (path) => (await owner.get(`/systems/${system.id}/${path}`))[0];
  const answers = {
    User: owner.user,
    State: system,
    Zone,
    Outlet: Zone.outlets[0],
    Command: await owner.command(system, 'power', { power: false }),
    Schedule: await owner.get(`/zones/${Zone.id}/schedule`),
    Alarm: await first('alarms'),
    ActivityEntry: await first('activity'),
    HistoryPoint: await first(`history?zoneId=${Zone.id}`),
  };
  for (const [name, answer] of Object.entries(answers)) {
    const { properties, required } = committed.components.schemas[name];
    const undescribed = Object.keys(answer).filter((key) => !(key in properties));
    const absent = required.filter((key) => !(key in answer));
    assert.deepEqual({ name, undescribed, absent }, { name, undescribed: [], absent: [] });
  }
});
