import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MINUTE,
  activityView,
  alarmView,
  commandView,
  describeActivity,
  outletIdOf,
} from '../../index.js';
import { has } from '../support/checks.js';
import { scriptedHome, simulatedHome } from '../support/units.js';

test('the state gives clock times in the home’s offset, and none of the engine’s memory', () => {
  const home = simulatedHome('floor', { timeZone: 'Europe/Rome' });
  has(home.state, {
    lastSeenAt: '2027-01-04T07:00:00.000+01:00',
    serverTime: '2027-01-04T06:00:00.000Z',
    link: undefined,
  });
  has(home.zone(1), {
    systemId: 'home',
    scheduleEnabled: false,
    valveOpen: null,
    watch: undefined,
  });
  has(home.zone(1).outlets[0], { zoneId: home.idOf(1), index: 1, outputPct: 100 });
});

test('a command is shown without what was sent to the unit', () => {
  const command = commandView(simulatedHome().command('power', { power: false }));
  has(command, {
    kind: 'power',
    status: 'sent',
    createdAt: '2027-01-04T06:00:00.000Z',
    set: undefined,
  });
});

test('an alarm follows its zone’s new name, and gives evidence in the reader’s unit', () => {
  const home = scriptedHome({ ambientC: 4 });
  home.pass(15 * MINUTE);
  home.send({ type: 'renameZone', zoneId: home.idOf(1), name: 'Cellar' });
  has(alarmView(home.history[0], home.system, { ...home.host, tempUnit: 'F' }), {
    zoneName: 'Cellar',
    title: 'Frost risk',
    message: 'The latest reading is 39 °F. Pipes may freeze.',
    raisedAt: '2027-01-04T06:15:00.000+00:00',
  });
});

test('an activity entry gives a line for each zone', () => {
  const home = simulatedHome();
  const outlets = [{ outletId: outletIdOf(home.idOf(2), 1), outputPct: 30 }];
  home.command('zones', {
    zones: [
      { zoneId: home.idOf(2), targetC: 20, outlets },
      { zoneId: home.idOf(3), runForMinutes: 90 },
    ],
  });
  assert.deepEqual(describeActivity(activityView(home.lastActivity, home.offsetAt), 'F'), [
    'Kitchen: target 68 °F, Outlet 1 30%',
    'Bedroom: on, for 1 h 30 min',
  ]);
});
