import assert from 'node:assert/strict';
import { startLivedHome } from '../test/support/lived-home.js';
import { until } from '../test/support/wait.js';
import { open, sees, settlesOn, slide, slider, tap, text } from './support/actions.js';
import { browserTest } from './support/suite.js';
import { countTaps } from './support/taps.js';

const row = (page, name) => page.getByRole('group', { name: `Outlets of ${name}` });

browserTest(
  'a cold room is found and its outlet opened in 2 taps, and its chart marks that',
  async ({ server, phone }) => {
    const { owner, system, live } = await startLivedHome(server);
    await live(25);
    const page = await phone({ owner, path: `systems/${system.id}` });
    await sees(page, 'Online');
    const taps = await countTaps(page);
    await text(page, 'Air balance').click();
    await sees(row(page, 'Study'), 'Ran in 24 h');
    assert.match(
      await row(page, 'Study').innerText(),
      /18\.2°\sTarget 21\.0°\s25 min\sRan in 24 h\s2\.8 °C\sShort, on avg/,
    );
    assert.match(await row(page, 'Kitchen').innerText(), /\s0 min\s.*\s0\.1 °C/);
    await slide(slider(page, 'Study, Outlet 2'), 100);
    await settlesOn(slider(page, 'Study, Outlet 2'), '100%');
    assert.equal(await taps(), 2);

    await tap(page, 'Back');
    await open(page, 'Study');
    await sees(page, 'Pin: outlet changed');
    await slider(page, 'Temperature history').press('ArrowRight');
    await sees(page, 'Outlet 2 from 60% to 100%');
  },
);

browserTest(
  'the shares total 100, and a shut zone is not said to get air',
  async ({ server, phone }) => {
    const { owner, system } = await server.home({ raw: true, autoAnswer: true });
    // Three equal shares, of which the kitchen's is shut while it is at its target.
    const zones = [0, 3].map((at) => ({
      zoneId: system.zones[at].id,
      outlets: system.zones[at].outlets.map(({ id }) => ({ outletId: id, outputPct: 30 })),
    }));
    await owner.command(system, 'zones', { zones });
    const page = await phone({ owner, path: `systems/${system.id}/air` });
    await sees(row(page, 'Kitchen'), 'shut for now');
    await sees(row(page, 'Kitchen'), /About 3\d% when open/);
    const notes = await page.getByText(/^About \d+%/).allTextContents();
    assert.deepEqual(notes.map((note) => /\d+/.exec(note)[0]).sort(), ['33', '33', '34']);
  },
);

browserTest('a message at the foot does not cover the last slider', async ({ server, phone }) => {
  const { owner, unit, system } = await server.home({ raw: true });
  const page = await phone({ owner, path: `systems/${system.id}/air` });
  const last = slider(page, 'Guest room, Outlet 1');
  await sees(row(page, 'Guest room'), 'Ran in 24 h');
  await slide(last, 70);
  const { id } = await unit.nextCommand();
  await unit.report({ result: { id, ok: false, reason: 'The damper is jammed' } });
  const message = text(page, 'The damper is jammed');
  await message.waitFor();
  await until(async () => {
    const [above, below] = [await last.boundingBox(), await message.boundingBox()];
    return above.y + above.height <= below.y;
  });
});
