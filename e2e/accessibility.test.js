import assert from 'node:assert/strict';
import axe from 'axe-core';
import { until } from '../test/support/wait.js';
import { button, field, sees, settlesOn, slider, tab, toggle } from './support/actions.js';
import { PHONE, TABLET } from './support/browser.js';
import { browserTest } from './support/suite.js';
import { tour } from './support/tour.js';

async function graveFaultsOn(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

for (const [theme, viewport] of [
  ['dark', PHONE],
  ['light', TABLET],
]) {
  browserTest(
    `axe finds no serious fault on any screen: ${theme}, ${viewport.width} wide`,
    async ({ server, phone }) => {
      const faults = [];
      await tour(
        { server, phone: (options) => phone({ ...options, theme, viewport }) },
        async (page, name) => {
          let found = [];
          // A dialog that is still fading in has less contrast than it ends with.
          await until(async () => (found = await graveFaultsOn(page)).length === 0, {
            timeout: 2000,
          }).catch(() => faults.push(...found.map((fault) => `${name}: ${fault}`)));
        },
      );
      assert.deepEqual(faults, []);
    },
  );
}

browserTest('the main job can be done by keyboard alone', async ({ server, phone }) => {
  const unit = await server.standIn();
  const page = await phone();
  async function reach(control) {
    await until(() => control.isEnabled());
    await until(async () => {
      await page.keyboard.press('Tab');
      return control.evaluate((element) => element === document.activeElement);
    });
  }
  async function press(control, key) {
    await reach(control);
    await page.keyboard.press(key);
  }
  async function submit(values) {
    for (const [label, value] of Object.entries(values)) {
      await reach(field(page, label));
      await page.keyboard.type(value);
    }
    await page.keyboard.press('Enter');
  }

  await press(tab(page, 'Create account'), 'Space');
  await submit({ Email: 'owner@example.com', Password: 'a long password' });
  await press(button(page, 'Add system'), 'Enter');
  await submit({ Serial: unit.serial, 'Pairing code': unit.pairingCode, Name: 'Home' });
  await press(toggle(page, 'Bedroom'), 'Space');
  await settlesOn(toggle(page, 'Bedroom'), true);
  await press(page.getByRole('button', { name: /^Bedroom,/ }), 'Enter');
  await press(slider(page, 'Target'), 'ArrowUp');
  await settlesOn(slider(page, 'Target'), '19.5 °C');
  await press(slider(page, 'Outlet 1'), 'ArrowRight');
  await settlesOn(slider(page, 'Outlet 1'), '60%');
  const { on, targetC, outlets } = unit.equipment().zones[2];
  assert.deepEqual([on, targetC, outlets[0].outputPct], [true, 19.5, 60]);

  unit.raiseFault('E03');
  await press(tab(page, 'Alarms, 1 active alarm'), 'Enter');
  await press(button(page, 'Acknowledge'), 'Enter');
  await sees(page, 'Acknowledged');
});
