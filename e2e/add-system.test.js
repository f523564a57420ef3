import assert from 'node:assert/strict';
import { PASSWORD, signIn } from '../test/support/client.js';
import {
  addSystem,
  createAccount,
  field,
  fill,
  heading,
  open,
  sees,
  settlesOn,
  tab,
  tap,
  toggle,
} from './support/actions.js';
import { browserTest } from './support/suite.js';
import { loseNextReply } from './support/taps.js';

browserTest(
  'the unit’s link fills in Add system, also after creating an account',
  async (world) => {
    const { serial, pairingCode } = await world.server.standIn();
    const page = await world.phone({ path: `add?serial=${serial}&pairingCode=${pairingCode}` });
    await createAccount(page, 'new@example.com', PASSWORD);
    assert.equal(await field(page, 'Serial').inputValue(), serial);
    await open(page, 'Time zone');
    await fill(page, { City: 'milan' });
    await open(page, 'Milan');
    await tap(page, 'Add');
    await toggle(page, 'Living room').waitFor();
    assert.ok(!page.url().includes('pairingCode'));

    const owner = await signIn(world.server.url, { email: 'new@example.com' });
    const [system] = await owner.get('/systems');
    assert.deepEqual(
      [system.name, system.timeZone, system.frostGuard],
      ['Home', 'Europe/Rome', true],
    );

    await tab(page, 'Settings').click();
    await open(page, 'Home');
    await toggle(page, 'Frost guard').click();
    await settlesOn(toggle(page, 'Frost guard'), false);
    assert.equal((await owner.state(system)).frostGuard, false);
  },
);

browserTest('a system opens though the reply is lost, or it is added twice', async (world) => {
  const unit = await world.server.standIn();
  const owner = await world.server.signUp();
  const page = await world.phone({ owner });
  await loseNextReply(page, '**/systems');
  await addSystem(page, unit, 'Villa');
  await toggle(page, 'Living room').waitFor();

  await tap(page, 'Back');
  await addSystem(page, unit, 'Again');
  await sees(page, 'You already have this unit, as Villa');
  await heading(page, 'Villa').waitFor();
  assert.equal((await owner.get('/systems')).length, 1);
});
