import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, advance, alarmNews, readReport, setAmbient } from '../../index.js';
import { keepingHome } from '../support/keeping-unit.js';
import { scriptedHome } from '../support/units.js';

function newsOf(home, faults) {
  home.unit.system = { ...home.unit.system, faults };
  const before = home.system;
  const { system, effects } = advance(
    before,
    { type: 'report', report: readReport(home.unit.rawReport()) },
    home.host,
  );
  home.system = system;
  return Object.entries(alarmNews(before, effects)).flatMap(([kind, alarms]) =>
    alarms.map(({ code }) => `${kind} ${code}`),
  );
}

test('the news of an event is what was raised, reopened or ended by it', () => {
  const home = scriptedHome();
  assert.deepEqual(newsOf(home, [{ code: 'X1' }]), ['raised X1']);
  assert.deepEqual(newsOf(home, [{ code: 'X1', message: 'Pump slow' }]), []);
  assert.equal(home.state.alarms[0].evidence.text, 'Pump slow');
  assert.deepEqual(newsOf(home, []), ['ended X1']);
  assert.deepEqual(newsOf(home, [{ code: 'X1' }]), ['reopened X1']);
  assert.deepEqual(newsOf(home, [{ code: 'X1', severity: 'fault' }]), ['raised X1']);
});

test('acknowledging is no news, of an active alarm or of one long ended', () => {
  const home = scriptedHome({}, { faults: [{ code: 'W01' }] });
  home.unit.hold(20, {}, { faults: [{ code: 'W02' }] });
  for (const alarm of home.history) {
    const { effects } = advance(home.system, { type: 'acknowledge', alarm }, home.host);
    assert.deepEqual(alarmNews(home.system, effects), { raised: [], reopened: [], ended: [] });
  }
});

test('a frost guard that heats every few hours is one alarm, and news only the first time', () => {
  const home = keepingHome();
  for (let time = 1; time <= 3; time++) {
    const before = home.system;
    home.unit.change(setAmbient, 3, 6);
    home.pass(2 * MINUTE);
    const { raised, reopened } = alarmNews(before, { alarms: home.system.alarms });
    assert.deepEqual([home.active, raised.length + reopened.length], [['Z08'], time === 1 ? 1 : 0]);
    home.send({ type: 'acknowledge' });
    home.unit.change(setAmbient, 3, 9.5);
    home.pass(HOUR);
  }
  assert.deepEqual([home.notices, home.active], [['Z08'], []]);
  assert.match(home.textOf('Z08').message, /3 times so far/);
});

test('a report that changes no alarm leaves the stored alarms and faults as they are', () => {
  const home = scriptedHome({ ambientC: 2 }, { faults: [{ code: 'W02' }] });
  home.unit.hold(20);
  const { system } = advance(
    home.system,
    { type: 'report', report: readReport(home.unit.rawReport()) },
    home.host,
  );
  assert.equal(system.alarms, home.system.alarms);
  assert.equal(system.faults, home.system.faults);
});

/** One report is heard while the host's clock is a year ahead. */
function reportAYearAhead(home, zone, system) {
  const raw = { ...home.unit.rawReport(), ...system, zones: [{ ...home.unit.zone, ...zone }] };
  home.now += 365 * DAY;
  home.hear(raw);
  home.now -= 365 * DAY;
}

test('after the clock was a year ahead, an alarm has its true time and is still the newest', () => {
  const home = scriptedHome();
  reportAYearAhead(home, {}, { faults: [{ code: 'W01' }] });
  reportAYearAhead(home);
  home.unit.hold(0, {}, { faults: [{ code: 'W01' }] });
  const [first, second] = home.history;
  assert.equal(second.raisedAt, home.now);
  assert.ok(second.sequence > first.sequence);
  assert.equal(Date.parse(home.state.lastAlarmAt), second.sequence);
});

test('a reading stamped a year ahead is not the top of a later drop', () => {
  const home = scriptedHome();
  reportAYearAhead(home, { ambientC: 21.5 });
  home.unit.reads(25, 21, 20.4, 19.8);
  assert.deepEqual(home.notices, []);
});

test('an alarm and a zone’s memory that release 1.0.0 stored go on working', () => {
  const home = scriptedHome({ ambientC: 17 });
  const stall = { ms: 130 * MINUTE, shortMs: 130 * MINUTE, gainC: 0, lostC: 0 };
  const watch = {
    goodC: 17,
    goodAt: home.now,
    Z02: { ambientC: 17, ms: 130 * MINUTE },
    Z03: {
      call: 'heat',
      targetC: 21,
      goalC: 21,
      lastC: 17,
      nearMs: 0,
      easedMs: 0,
      stall,
      toldC: 17,
    },
    Z04: { peaks: [{ at: home.now, ambientC: 17, countedC: 17, surgedAt: null }] },
  };
  const alarm = {
    id: 'old',
    systemId: 'home',
    origin: 'server',
    code: 'Z03',
    zoneId: home.idOf(1),
    zoneName: 'Study',
    severity: 'warning',
    evidence: { call: 'heat', ambientC: 17, targetC: 21, minutes: 120 },
    raisedAt: home.now,
    clearedAt: null,
    acknowledged: false,
  };
  home.system = { ...home.system, alarms: [alarm], zones: [{ ...home.system.zones[0], watch }] };
  assert.equal(
    home.textOf('Z03').message,
    'Still short of 21.0 °C after 2 h of calling for heat. The latest reading is 17.0 °C.',
  );
  home.unit.reads(30, 16.5, 18);
  assert.match(home.textOf('Z03').message, /is 18.0 °C; the lowest was 16.5 °C/);
  home.unit.reads(0, 21);
  assert.deepEqual([home.notices, home.active], [['Z03'], []]);
});
