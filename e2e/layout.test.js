import assert from 'node:assert/strict';
import { MAX_PRESETS } from '#core';
import { until } from '../test/support/wait.js';
import {
  button,
  card,
  dismissNotices,
  heading,
  open,
  sees,
  slider,
  tap,
} from './support/actions.js';
import { SMALL_PHONE } from './support/browser.js';
import { LONG_NAME, homeOnPhone } from './support/homes.js';
import { browserTest } from './support/suite.js';
import { countInView, isCutShort } from './support/view.js';

browserTest('the zones stay on System’s first screen, whatever it has to say', async (world) => {
  const { page, owner, system, unit } = await homeOnPhone(world, { viewport: SMALL_PHONE });
  for (let count = 1; count <= MAX_PRESETS; count++) {
    await owner.post(`/systems/${system.id}/presets`, { name: `Winter evening ${count}` });
  }
  await owner.put(`/systems/${system.id}/away`, {});
  unit.raiseFault('W01', 5);
  await sees(page, 'Off while away');
  await page.getByRole('button', { name: /^Warning/ }).waitFor();
  await dismissNotices(page);
  assert.equal(await countInView(card(page, 'Kitchen').getByText(/^\d+\.\d°$/)), 1);
});

browserTest('the longest name is shown whole at 320 wide', async (world) => {
  const { page, owner, system } = await homeOnPhone(world, { viewport: SMALL_PHONE });
  await owner.patch(`/zones/${system.zones[0].id}`, { name: LONG_NAME });
  assert.equal(await isCutShort(card(page, LONG_NAME).getByText(LONG_NAME)), false);
  await open(page, LONG_NAME);
  assert.equal(await isCutShort(heading(page, LONG_NAME)), false);
});

browserTest('a phone on its side keeps the phone’s layout', async (world) => {
  const { page } = await homeOnPhone(world, { viewport: { width: 932, height: 430 } });
  await sees(page, 'All off');
  assert.equal(await slider(page, 'Target').count(), 0);
});

browserTest('a message covers neither a pinned button nor the end of a screen', async (world) => {
  const { page, owner, system } = await homeOnPhone(world);
  await tap(page, 'All off');
  await page.mouse.wheel(0, 5000);
  await until(() => countInView(card(page, 'People')));
  assert.ok(await button(page, 'Undo').isVisible());

  await owner.delete(`/systems/${system.id}`);
  await sees(page, 'No systems yet');
  await until(async () => (await countInView(button(page, 'Add system'))) === 1);
  assert.ok(await page.getByText('Home was removed').isVisible());
});
