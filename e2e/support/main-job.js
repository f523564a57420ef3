import assert from 'node:assert/strict';
import { freePort } from '../../test/support/wait.js';
import {
  addSystem,
  createAccount,
  open,
  sees,
  settlesOn,
  slide,
  slider,
  tab,
  toggle,
} from './actions.js';
import { openPhone } from './browser.js';

const FIRST_UNIT = /ducted +serial (\w+) +pairing code (\d+)/;

export const tryEnv = async (dataDir) => ({
  HVAC_PORT: String(await freePort()),
  HVAC_RELAY_PORT: String(await freePort()),
  HVAC_DATA_DIR: dataDir,
});

async function seesTheAlarm(page) {
  await tab(page, 'Alarms, 1 active alarm').click();
  await page.getByRole('article', { name: 'Fault E03' }).waitFor();
  await tab(page, 'Systems').click();
  await tab(page, 'Systems').click();
  await page.getByRole('button', { name: /^Home, Fault, E03, .*1 active alarm/ }).waitFor();
}

/** From a new account to a switched zone and an alarm, across a restart. `startTry` runs `try`. */
export async function doMainJob(browser, startTry) {
  let cli = startTry();
  try {
    const [, url] = await cli.printed(/running at (\S+)/);
    const [printed, serial, pairingCode] = await cli.printed(FIRST_UNIT);
    const page = await openPhone(browser, url);

    await createAccount(page, 'owner@example.com', 'a long password');
    await sees(page, 'No systems yet');
    await addSystem(page, { serial, pairingCode }, 'Home');
    await toggle(page, 'Bedroom').click();
    await settlesOn(toggle(page, 'Bedroom'), true);
    await open(page, 'Bedroom');
    await slide(slider(page, 'Outlet 1'), 90);
    await settlesOn(slider(page, 'Outlet 1'), '90%');
    cli.type('fault 1 E03');
    await sees(page, 'Indoor unit not responding (E03)');
    await seesTheAlarm(page);

    assert.equal(await cli.stop('SIGINT'), 0);
    await sees(page, 'The server is not answering');
    cli = startTry();
    assert.equal((await cli.printed(FIRST_UNIT))[0], printed);
    await page.reload();
    await seesTheAlarm(page);
    await open(page, 'Home');
    await open(page, 'Bedroom');
    await settlesOn(toggle(page, 'Zone on'), true);
    await settlesOn(slider(page, 'Outlet 1'), '90%');
    assert.deepEqual(page.problems, []);
  } finally {
    await cli.stop();
  }
}
