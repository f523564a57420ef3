import assert from 'node:assert/strict';
import { DAY, setAmbient } from '#core';
import { until } from '../test/support/wait.js';
import { button, card, field, fill, open, sees, signIn, tap, toggle } from './support/actions.js';
import { homeOnPhone, withZones } from './support/homes.js';
import { browserTest } from './support/suite.js';
import { countTaps } from './support/taps.js';
import { countInView } from './support/view.js';

browserTest('what a zone does next takes no tap to see', async ({ server, phone }) => {
  const dawn = new Date(Date.now() + DAY);
  dawn.setUTCHours(5, 0);
  server.clock.skipTo(dawn);
  const { page, owner, system } = await homeOnPhone({ server, phone });
  const schedule = (zone, start, end) =>
    owner.put(`/zones/${system.zones[zone - 1].id}/schedule`, {
      enabled: true,
      slots: [{ weekday: dawn.getUTCDay(), start, end, targetC: 21 }],
    });
  await schedule(1, '06:30', '09:00');
  await schedule(2, '04:00', '24:00');
  await card(page, 'Living room')
    .filter({ hasText: /Off by schedule.*21° at 06:30/ })
    .waitFor();
  await card(page, 'Kitchen').filter({ hasText: 'Off at midnight' }).waitFor();

  await open(page, 'Kitchen');
  await tap(page, 'Raise target');
  await sees(page, 'Override until midnight');
});

browserTest(
  'a preset is saved and applied in three taps, and keeps the air balance',
  async (world) => {
    const { page, unit } = await homeOnPhone(world);
    const taps = await countTaps(page);
    await tap(page, 'Save preset');
    await fill(page, { Name: 'Evening' });
    await tap(page, 'Save');
    await button(page, 'Apply Evening, matches now').waitFor();
    unit.changeAtWall({ zones: [{ index: 2, on: false, outlets: [{ index: 1, outputPct: 30 }] }] });
    await tap(page, 'Apply Evening');
    const kitchen = () => unit.equipment().zones[1];
    await until(() => kitchen().on);
    assert.deepEqual([kitchen().outlets[0].outputPct, await taps()], [30, 3]);
  },
);

browserTest(
  'eight of twenty systems, and a cold one among them, take no tap to see',
  async ({ server, phone }) => {
    const owner = await server.signUp();
    for (const [at, credentials] of (await server.provision(20)).entries()) {
      const equipment = setAmbient(withZones('ducted', 2), 1, at === 7 ? 6 : 18);
      await owner.pair(await server.rawUnit({ credentials, equipment }), {
        name: `Flat ${at + 1}`,
      });
    }
    const page = await phone({ owner });
    await sees(page, 'Nothing needs attention');
    assert.ok((await countInView(page.getByRole('switch'))) >= 8);
    assert.equal(await countInView(card(page, 'Flat 8')), 1);
    assert.match(await card(page, 'Flat 8').innerText(), /Online · heat[^]*6° to 2\d°/);
  },
);

browserTest(
  'the only system opens with no tap, and signing in leads to the list',
  async ({ server, phone }) => {
    const { owner, unit } = await server.home();
    const page = await phone();
    await fill(page, { Password: owner.password });
    await tap(page, 'Show password');
    assert.notEqual(await field(page, 'Password').getAttribute('type'), 'password');
    await signIn(page, owner);
    await card(page, 'Home')
      .filter({ hasText: /Guest room \d+\.\d° · Kitchen \d+\.\d°/ })
      .waitFor();

    await page.goto(`${server.url}/app/`);
    const taps = await countTaps(page);
    await toggle(page, 'Bedroom').click();
    await until(() => unit.equipment().zones[2].on);
    assert.equal(await taps(), 1);
    assert.doesNotMatch(await page.locator('body').innerText(), /calling|coil/i);
    await tap(page, 'Back');
    await sees(page, 'Add system');
  },
);
