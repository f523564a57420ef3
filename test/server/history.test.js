import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE, setAmbient, setEquipment, setFault } from '#core';
import { onBothBackends } from '../support/backends.js';
import { assertRefused } from '../support/client.js';
import { startLivedHome } from '../support/lived-home.js';

onBothBackends('History', {}, (context) => {
  it('counts run time from reports, by the home’s days', async () => {
    // Ten minutes before midnight in India.
    const home = await startLivedHome(context.server, {
      utcTime: '18:20',
      timeZone: 'Asia/Kolkata',
    });
    const { owner, system } = home;
    await home.live(2);
    await home.live(4, setEquipment, { zones: [{ index: 3, on: true }] });
    await home.live(16, setEquipment, { zones: [{ index: 3, on: false }] });
    const rows = await owner.get(`/systems/${system.id}/runtime?range=7d`);
    const minutesOf = ({ id }) =>
      rows.filter((row) => row.zoneId === id).map((row) => row.heatMinutes);
    assert.deepEqual(
      [minutesOf(system.zones[0]), minutesOf(system.zones[2])],
      [
        [10, 12],
        [4, 0],
      ],
    );
    assert.deepEqual(
      await owner.get(`/systems/${system.id}/runtime?zoneId=${system.zones[0].id}`),
      rows.slice(0, 2),
    );
    assert.equal(rows[0].date, system.lastSeenAt.slice(0, 10));
    assert.deepEqual((await owner.get(`/systems/${system.id}/balance`))[0], {
      zoneId: system.zones[0].id,
      shortC: 1.4,
      heatMinutes: 22,
      coolMinutes: 0,
    });
    for (const route of ['runtime', 'history.csv']) {
      assertRefused(
        await owner.call('GET', `/systems/${system.id}/${route}?range=1y`),
        400,
        'invalid',
      );
    }
  });

  it('gives every zone’s samples as CSV, on the home’s clock and in the reader’s unit', async () => {
    const home = await startLivedHome(context.server, {
      utcTime: '06:00',
      timeZone: 'Asia/Kolkata',
    });
    const { owner, system } = home;
    await home.live(20, setAmbient, 1, 15);
    const path = `/systems/${system.id}/history.csv?range=30d`;
    const reply = await fetch(owner.url + path, {
      headers: { authorization: `Bearer ${owner.token}` },
    });
    assert.equal(reply.headers.get('content-type'), 'text/csv; charset=utf-8');
    const lines = Buffer.from(await reply.arrayBuffer())
      .toString()
      .split('\r\n');
    const date = system.lastSeenAt.slice(0, 10);
    assert.equal(lines.length, 1 + 3 * 6 + 1);
    assert.deepEqual(
      [lines[0], lines[13], lines[15]],
      [
        '\ufeffTime (Asia/Kolkata),UTC,Zone,Name,Room (°C),Target (°C),Heating (min),Cooling (min),Power,Mode,Fan,Outlet 1 (%),Outlet 2 (%)',
        `${date} 11:50,${date} 06:20,1,Living room,15,21,10,0,on,heat,auto,80,80`,
        `${date} 11:50,${date} 06:20,3,Bedroom,17.4,,0,0,on,heat,auto,50,`,
      ],
    );
    await owner.patch('/me', { tempUnit: 'F' });
    assert.match(await owner.get(path), /Room \(°F\).*Living room,59,69\.8,/s);
  });

  it('keeps names as text in the CSV', async () => {
    const { owner, system } = await context.server.home({ raw: true });
    for (const [name, cell] of [
      ['=1+1', "'=1+1"],
      ['+A1', "'+A1"],
      ['-1', "'-1"],
      ['@SUM(A1)', "'@SUM(A1)"],
      ['＝A1', "'＝A1"],
      ['007', "'007"],
      ['1/2', "'1/2"],
      ['May 2', "'May 2"],
      ['true', "'true"],
      ['a;=A1', "a;'=A1"],
      ['Hall, "big"', '"Hall, ""big"""'],
      ['Marketing 2', 'Marketing 2'],
      ['台所 🍳', '台所 🍳'],
    ]) {
      await owner.patch(`/zones/${system.zones[0].id}`, { name });
      const [, row] = (await owner.get(`/systems/${system.id}/history.csv`)).split('\r\n');
      assert.ok(row.includes(`,1,${cell},19.6,`), row);
    }
  });

  it('goes on after the clock is set back, over the samples that lie ahead', async () => {
    const home = await startLivedHome(context.server, { utcTime: '06:00' });
    const { owner, system } = home;
    await home.live(44);
    context.server.clock.step(-40 * MINUTE);
    await home.live(20, setAmbient, 1, 17);
    const points = await owner.get(`/systems/${system.id}/history?zoneId=${system.zones[0].id}`);
    assert.deepEqual(
      points.slice(-2).map(({ at, ambientC }) => [at.slice(11, 16), ambientC]),
      [
        ['06:10', 17],
        ['06:20', 17],
      ],
    );
    assert.doesNotMatch(await owner.get(`/systems/${system.id}/history.csv`), /06:[34]0/);
  });

  it('reports last week’s alarm with the readings, activity and other faults of its time', async () => {
    const home = await startLivedHome(context.server, { utcTime: '06:00' });
    const { owner, system } = home;
    await home.live(2, setEquipment, { zones: [{ index: 3, on: true }] });
    await home.live(10, setFault, { code: 'W02' }, true);
    await home.live(2, setFault, { code: 'E04', zone: 1 }, true);
    await home.live(2, (equipment) => ({ ...equipment, faults: [] }));
    context.server.clock.skip(7 * DAY + HOUR);
    await home.live(0, setAmbient, 1, 25);
    await home.live(0, setEquipment, { mode: 'cool' });
    await home.live(0, setFault, { code: 'E03' }, true);

    const { id } = (await owner.get(`/systems/${system.id}/alarms`)).find(
      ({ code }) => code === 'E04',
    );
    const { others, samples, activity } = await owner.get(`/alarms/${id}/report`);
    assert.deepEqual(
      others.map(({ code }) => code),
      ['W02'],
    );
    assert.deepEqual(
      samples.map(({ mode, zones }) => [mode, zones[0].zoneName, zones[0].ambientC]),
      Array(2).fill(['heat', 'Living room', 19.6]),
    );
    assert.deepEqual(
      activity.map(({ changes }) => changes[0].zoneName),
      ['Bedroom'],
    );
  });
});
