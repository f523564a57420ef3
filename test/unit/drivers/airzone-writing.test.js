import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { it } from 'node:test';
import { holdableTargets } from '#core';
import { createRequester } from '../../../unit/controller/http.js';
import { airzoneMaster, airzoneZone, startAirzone } from '../../support/controllers/airzone.js';
import { drive, each, inZone } from '../../support/controllers/drive.js';

it('writes zones to themselves, and mode and speed to a master that is left out', async (t) => {
  const rig = await drive(t, startAirzone(), { zones: '1,3' });
  await rig.write(inZone(3, { on: true, targetC: 22.5 }));
  await rig.write({ mode: 'cool', fancoilSpeed: 'high' });
  assert.deepEqual(rig.fake.writes(), [
    { systemID: 1, zoneID: 3, on: 1, setpoint: 22.5 },
    { systemID: 1, zoneID: 2, mode: 2, speed: 3 },
  ]);
});

it('sends a request’s headers and body in one piece, with their length', async (t) => {
  const server = createServer((socket) =>
    socket.once('data', (first) =>
      socket.end(`HTTP/1.0 200 OK\r\n\r\n${JSON.stringify(`${first}`)}`),
    ),
  );
  t.after(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const request = createRequester(`http://127.0.0.1:${server.address().port}`, 20_000);
  const { json } = await request('PUT', '/', { body: { on: 1 } });
  assert.match(json, /application\/json.*Content-Length: 8\r\n\r\n\{"on":1\}$/s);
});

it('stops by mode, and brings the mode back after a restart', async (t) => {
  const rig = await drive(t, startAirzone([airzoneMaster(1, { mode: 4 })]));
  await rig.write({ power: false });
  rig.restart();
  const { power, mode } = await rig.read();
  assert.deepEqual([power, mode], [false, 'fan']);
  await rig.write({ power: true });
  assert.deepEqual(each({ zones: rig.fake.writes() }, 'mode'), [1, 4]);
});

it('does not start a stopped system for a change of mode', async (t) => {
  const rig = await drive(t, startAirzone([airzoneMaster(1, { mode: 1 })]));
  assert.equal((await rig.write({ mode: 'cool' })).power, false);
  assert.deepEqual(rig.fake.writes(), []);
  assert.equal((await rig.write({ power: true })).mode, 'cool');
});

it('starts a system that it never saw running in the mode that the room needs', async (t) => {
  for (const [roomTemp, mode] of [
    [17, 'heat'],
    [28, 'cool'],
  ]) {
    const rig = await drive(t, startAirzone([airzoneMaster(1, { mode: 1, roomTemp })]));
    assert.equal((await rig.write({ power: true })).mode, mode);
  }
});

it('uses the zones’ switches as power where there is no Stop', async (t) => {
  const zones = [airzoneMaster(1, { modes: [2, 3] }), airzoneZone(2, { on: 1 })];
  const rig = await drive(t, startAirzone(zones));
  await rig.write({ power: false });
  assert.deepEqual(each({ zones }, 'on'), [0, 0]);
  rig.restart();
  await rig.write({ power: true });
  assert.deepEqual(each({ zones }, 'on'), [0, 1]);
});

it('with no Stop mode, holds the switches while the power is off', async (t) => {
  const zones = [airzoneMaster(1, { modes: [2, 3] }), airzoneZone(2, { on: 1 })];
  const rig = await drive(t, startAirzone(zones));
  await rig.write({ power: false });
  await rig.write(inZone(2, { on: false }));
  const held = await rig.write(inZone(1, { on: true, targetC: 23 }));
  assert.deepEqual([held.power, each(held, 'on')], [false, [true, false]]);
  assert.deepEqual([each({ zones }, 'on'), zones[0].setpoint], [[0, 0], 23]);
  await rig.write({ power: true });
  assert.deepEqual(each({ zones }, 'on'), [1, 0]);
});

it('with no Stop mode, keeps the power on past the last zone, and takes a start at the wall', async (t) => {
  const zones = [airzoneMaster(1, { modes: [2, 3], on: 1 })];
  const rig = await drive(t, startAirzone(zones));
  assert.equal((await rig.write(inZone(1, { on: false }))).power, true);
  assert.equal((await rig.write({ power: false })).power, false);
  zones[0].on = 1;
  assert.equal((await rig.read()).power, true);
});

it('offers no modes on a lone zone that lists none', async (t) => {
  const rig = await drive(t, startAirzone([airzoneZone(1)]));
  const { supportsModeControl, zones } = await rig.write(inZone(1, { on: true }));
  assert.deepEqual([supportsModeControl, zones[0].on], [false, true]);
  await rig.refuses({ mode: 'heat' }, /no heat mode/);
});

it('reads back every Fahrenheit target exactly as it was asked for', async (t) => {
  const zone = airzoneMaster(1, { units: 1, minTemp: 62, maxTemp: 86, setpoint: 70 });
  const rig = await drive(t, startAirzone([zone]));
  const targets = holdableTargets((await rig.read()).zones[0].targetRange);
  for (const targetC of targets) {
    assert.equal((await rig.write(inZone(1, { targetC }))).zones[0].targetC, targetC);
  }
  assert.deepEqual(
    rig.fake.writes().map(({ setpoint }) => setpoint),
    Array.from({ length: 25 }, (_, at) => 62 + at),
  );
});

it('takes a rounded target as confirmed', async (t) => {
  const rig = await drive(t, startAirzone());
  rig.fake.intercept = ({ isWrite, body }) => void (isWrite && (body.setpoint += 0.2));
  assert.equal((await rig.write(inZone(1, { targetC: 23 }))).zones[0].targetC, 23.2);
});

it('spreads our fan speeds over those that there are', async (t) => {
  for (const [fan, speeds] of [
    [{ speeds: 2 }, { auto: 0, low: 1, medium: null, high: 2 }],
    [{ speeds: 5 }, { low: 1, medium: 3, high: 5 }],
    [{ speed_values: [2, 4, 6] }, { auto: null, low: 2, medium: 4, high: 6 }],
  ]) {
    const rig = await drive(t, startAirzone([airzoneMaster(1, fan)]));
    for (const [fancoilSpeed, speed] of Object.entries(speeds)) {
      if (speed === null) {
        await rig.refuses({ fancoilSpeed }, `The fan has no ${fancoilSpeed} speed`);
      } else {
        await rig.write({ fancoilSpeed });
        assert.equal(rig.fake.zones[0].speed, speed);
      }
    }
  }
});

it('passes on a refusal in each of its forms', async (t) => {
  const rig = await drive(t, startAirzone());
  const ids = { systemID: 1, zoneID: 1 };
  for (const [reply, reason] of [
    [{ errors: [{ error: 'zoneid not avaiable' }] }, /zoneid not avaiable/],
    [{ data: { ...ids, on: 1 }, errors: { on: 'locked' } }, /locked/],
    [{ data: ids }, /ignored "on"/],
  ]) {
    rig.fake.answerWrites(reply);
    await rig.refuses(inZone(1, { on: true }), reason);
  }
});

it('writes nothing when any part of a command cannot be done', async (t) => {
  const rig = await drive(t, startAirzone());
  for (const [change, reason] of [
    [{ index: 3, targetC: 12 }, /Room 3 cannot hold 12 °C/],
    [{ index: 3, valveOpen: true }, /no valve control/],
    [{ index: 3, outlets: [{ index: 1, outputPct: 50 }] }, /cannot be adjusted/],
    [{ index: 3, on: 'yes' }, /malformed/],
    [{ index: 7, on: true }, /does not list zone 7/],
  ]) {
    await rig.refuses({ zones: [{ index: 1, on: true }, change] }, reason);
  }
  assert.deepEqual(rig.fake.writes(), []);
});
