import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { setAmbient, setEquipment } from '#core';
import { startLivedHome } from '../test/support/lived-home.js';
import { heading, open, radio, sees, slider, tab, tap } from './support/actions.js';
import { browserTest } from './support/suite.js';

browserTest(
  'the 30-day chart shows a cold spell, the hours run and whose clock it is',
  async ({ server, phone }) => {
    const { owner, system, live } = await startLivedHome(server, { timeZone: 'Asia/Tokyo' });
    await live(10, setAmbient, 1, 12);
    await live(0, setEquipment, { zones: [{ index: 1, targetC: 18 }] });
    await live(20, setAmbient, 1, 6);
    const page = await phone({ owner, path: `zones/${system.zones[0].id}` });
    await radio(page, '30 d').click();
    await sees(page, 'Band: lowest to highest');
    await sees(page, 'Tokyo time');
    await slider(page, 'Temperature history').press('ArrowRight');
    await sees(page, '15:00–17:00 · 6.0 to 19.6 °C, average 10.9 °C · target 18.0 °C');
    await sees(page, 'Today: heated 30 min');

    const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export CSV')]);
    assert.equal(download.suggestedFilename(), 'history-Home-30d.csv');
    assert.equal(
      await readFile(await download.path(), 'utf8'),
      `\ufeff${await owner.get(`/systems/${system.id}/history.csv?range=30d`)}`,
    );
  },
);

browserTest('the demo’s chart has a week', async ({ phone }) => {
  const page = await phone();
  await tap(page, 'Try demo');
  await open(page, 'Home');
  await open(page, 'Living room');
  await radio(page, '7 d').click();
  await sees(page, 'Band: lowest to highest');
  await slider(page, 'Temperature history').click({ position: { x: 2, y: 40 } });
  await sees(page, /\d\d:\d\d · .*\d\d\.\d °C · target/);
  await slider(page, 'Hours run each day').click({ position: { x: 5, y: 20 } });
  await sees(page, /^\w+ \d+ \w+: heated \d+ h/);
});

browserTest(
  'an open Activity shows a failed command, a restart, and who changed what',
  async ({ server, phone }) => {
    const { owner, unit, system } = await server.home({ raw: true });
    const page = await phone({ owner, path: `systems/${system.id}/activity` });
    await sees(page, 'Nothing has changed yet');
    await owner.send(system, 'mode', { mode: 'cool' });
    const { id } = await unit.nextCommand();
    await unit.report({ result: { id, ok: false, reason: 'The panel is locked' } });
    await sees(page, 'Failed: The panel is locked');
    await sees(page, owner.email);
    await unit.report({ boot: 'after-a-power-cut' });
    await sees(page, 'Restarted');
  },
);

browserTest(
  'a guest sees no history, activity or alarms, and asks for none',
  async ({ server, phone }) => {
    const { owner, unit, system } = await server.home();
    const zoneId = system.zones[0].id;
    const { code } = await owner.post(`/systems/${system.id}/invitations`, {
      role: 'guest',
      zoneIds: [zoneId],
    });
    const guest = await server.signUp();
    await guest.post('/invitations/accept', { code });
    unit.raiseFault('W01', 1);
    const refused = [];
    const prepare = (page) =>
      page.on('response', (reply) => reply.status() >= 400 && refused.push(reply.url()));
    const page = await phone({ owner: guest, path: `zones/${zoneId}`, prepare });
    await heading(page, 'Outlets').waitFor();
    assert.equal(await heading(page, 'History').count(), 0);

    await page.goto(`${server.url}/app/systems/${system.id}/air`);
    await sees(page, 'Target 21.0°');
    await page.goto(`${server.url}/app/systems/${system.id}/activity`);
    await sees(page, 'Guests do not see activity');
    await page.goto(`${server.url}/app/alarms`);
    await sees(page, 'Guests do not see alarms');
    await tab(page, 'History').click();
    await sees(page, 'No past alarms');
    assert.deepEqual(refused, []);
  },
);
