import assert from 'node:assert/strict';
import {
  airzoneMaster,
  airzoneZone,
  startAirzone,
} from '../../test/support/controllers/airzone.js';
import { freePort, until } from '../../test/support/wait.js';
import { addSlot, createAccount, fill, open, sees, settlesOn, tap, toggle } from './actions.js';
import { openPhone } from './browser.js';

/**
 * From the link that `home` prints to a switched Airzone zone and a schedule, across a kill.
 * `start(args, env)` runs the command line.
 */
export async function doHomeJob(browser, dataDir, start) {
  const controller = await startAirzone([airzoneMaster(1), airzoneZone(2)]);
  const args = ['home', '--driver', 'airzone', '--controller', controller.url];
  const env = { HVAC_PORT: String(await freePort()), HVAC_DATA_DIR: dataDir };
  let cli = start(args, env);
  try {
    const [, url, path] = await cli.printed(/(http\S+)\/app\/(add\S+)/);
    const page = await openPhone(browser, url, { path });
    await createAccount(page, 'owner@example.com', 'a long password');
    await fill(page, { Name: 'Home' });
    await tap(page, 'Add');
    await toggle(page, 'Room 1').click();
    await settlesOn(toggle(page, 'Room 1'), true);
    assert.equal(controller.zones[0].on, 1);

    await open(page, 'Room 2');
    await tap(page, 'Schedule');
    await addSlot(page, '06:15', '08:45', '21');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await sees(page, '06:15');

    await cli.stop('SIGKILL');
    cli = start(args, env);
    await cli.printed(/Connected/);
    await page.reload();
    await sees(page, '06:15');
    await page.goto(url);
    await toggle(page, 'Room 1').click();
    await until(() => controller.zones[0].on === 0);
    assert.doesNotMatch(cli.stdout, /pairing code/);
    assert.deepEqual(page.problems, []);
  } finally {
    await Promise.all([cli.stop(), controller.close()]);
  }
}
