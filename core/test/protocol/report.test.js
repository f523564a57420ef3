import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readReport, reportRequest, staleReason, stateView, systemStatus } from '../../index.js';
import { forAll, has, refuses, spoiled, unlessRefused } from '../support/checks.js';
import { simulatedHome } from '../support/units.js';

const ZONE = {
  index: 1,
  name: 'Study',
  on: true,
  ambientC: 19.6,
  targetC: 21,
  demand: 'heat',
  targetRange: { minC: 16, maxC: 30, stepC: 1 },
  outlets: [{ index: 1, outputPct: 80, positionPct: 60 }],
};
const REPORT = {
  v: 1,
  boot: 'k3f9',
  seq: 41,
  uptimeMs: 81234,
  type: 'ducted',
  power: true,
  mode: 'heat',
  modes: ['heat'],
  zones: [ZONE],
  faults: [{ code: 'X9', zone: 1, message: 'Pump', severity: 'fault' }],
  result: { id: 'c1', ok: false, reason: 'Locked' },
};
const readZone = (fields) => readReport({ ...REPORT, zones: [{ ...ZONE, ...fields }] }).zones[0];

test('a report whose frame cannot be trusted is refused, with the cause', () => {
  for (const [fields, cause] of [
    [{ v: 2 }, /v must/],
    [{ boot: '' }, /boot/],
    [{ seq: 1.5 }, /seq/],
    [{ uptimeMs: -1 }, /uptimeMs/],
    [{ type: 'boiler' }, /type/],
    [{ power: 'on' }, /power/],
    [{ zones: [ZONE, ZONE] }, /distinct/],
    [{ zones: [{ ...ZONE, index: 9 }] }, /1 to 8/],
    [{ zones: [{ ...ZONE, outlets: Array(9).fill({}) }] }, /outlets/],
    [{ faults: Array(65).fill({ code: 'E01' }) }, /at most 64/],
  ]) {
    refuses(() => readReport({ ...REPORT, ...fields }), 'invalid', cause);
  }
});

test('a bad optional value costs only itself, and unknown keys are ignored', () => {
  const zone = readZone({ ambientC: '19', targetRange: { stepC: 0 }, name: 7, colour: 'red' });
  has(zone, { ambientC: null, targetRange: null, name: null, colour: undefined, targetC: 21 });
});

test('a demand that is left out differs from none', () => {
  assert.deepEqual(
    [undefined, null].map((demand) => readZone({ demand }).demand),
    [undefined, null],
  );
});

test('a unit’s text becomes one printable line of bounded length', () => {
  assert.equal(readZone({ name: ' Sala\u0000\n\u202eda\ud800 ' }).name, 'Sala da');
  assert.equal(readZone({ name: '🏠'.repeat(500) }).name, '🏠'.repeat(30));
});

test('a malformed report is refused, or leaves a state that can be shown', () => {
  forAll(
    spoiled(REPORT),
    (raw) => {
      const home = simulatedHome('floor');
      unlessRefused(() => home.hear(raw));
      assert.ok(systemStatus(stateView(home.system, home.host)).status);
      for (const code of home.notices) assert.equal(typeof home.textOf(code).message, 'string');
    },
    600,
  );
});

test('a command is stale past its deadline or without one, but a request for a report never is', () => {
  const unit = { boot: 'k3f9', uptimeMs: 5000 };
  const command = (notAfterUptimeMs) => ({ boot: 'k3f9', notAfterUptimeMs, set: { power: true } });
  assert.equal(staleReason(command(5000), unit), null);
  for (const deadline of [4999, undefined])
    assert.match(staleReason(command(deadline), unit), /too late/);
  assert.equal(staleReason(reportRequest('r1'), unit), null);
});
