import { setEquipment, setFault } from '#core';
import { addSlot, dismissNotices, fill, open, sees, seesNo, tab, tap, toggle } from './actions.js';
import { LONG_NAME, takeOffline, withZones } from './homes.js';

/** An account at its limits: 20 systems, of one zone and of eight, with the longest names. */
async function crowdedAccount(server) {
  const owner = await server.signUp({ email: 'owner@example.com' });
  const add = async (name, equipment) => {
    const unit = await server.standIn({ equipment });
    return { unit, system: await owner.pair(unit, { name }) };
  };
  await takeOffline(server, { owner, ...(await add('Cabin', withZones('floor', 1))) });
  const big = await add(
    LONG_NAME,
    setFault(withZones('ducted', 8), { code: 'W01', zone: 7 }, true),
  );
  await add('Shop', setFault(withZones('floor_gen2', 4), { code: 'E03' }, true));
  await add('Studio', setEquipment(withZones('floor_gen2', 1), { power: false }));
  for (let count = 5; count <= 20; count++) await add(`Flat ${count}`, withZones('floor', 3));
  await owner.post(`/systems/${big.system.id}/presets`, { name: LONG_NAME });
  return { owner, big };
}

const home = async (page) => {
  await tab(page, 'Systems').click();
  await tab(page, 'Systems').click();
};

async function tourDemo(page, stop) {
  await sees(page, 'Every room');
  await stop('welcome');
  await tap(page, 'Sign in');
  await sees(page, 'Enter your password');
  await stop('welcome-errors');
  await tap(page, 'Try demo');
  await sees(page, 'Nothing needs attention');
  await stop('demo-systems');
  await open(page, 'Home');
  await sees(page, 'All off');
  await stop('demo-system');
  await tap(page, 'Away');
  await stop('demo-away');
  await tap(page, 'Cancel');
  await tap(page, 'Save preset');
  await stop('demo-save-preset');
  await tap(page, 'Cancel');
  await open(page, 'Living room');
  await tap(page, 'Raise target');
  await sees(page, 'Override until');
  await stop('demo-zone');
  await page.getByRole('slider', { name: 'Temperature history' }).click();
  await stop('demo-history');
  await tap(page, 'Schedule');
  await sees(page, 'Copy to other days');
  await stop('demo-schedule');
  await tap(page, 'Copy to other days');
  await stop('demo-copy-day');
  await tap(page, 'Cancel');
  await home(page);
  await open(page, 'Home');
  await open(page, 'Air balance');
  await sees(page, 'duct sizes');
  await stop('demo-air');
  await tap(page, 'Back');
  await open(page, 'Activity');
  await sees(page, 'Wall thermostat');
  await stop('demo-activity');
  await tab(page, 'Alarms').click();
  await sees(page, 'No active alarms');
  await stop('demo-no-alarms');
  await tap(page, 'Simulate');
  await stop('demo-simulate');
  await tap(page, 'Heater fails');
  await sees(page, 'Share report');
  await stop('demo-notice');
  await dismissNotices(page);
  await tap(page, 'Share report');
  await sees(page, 'Unit serial');
  await stop('demo-report');
  await tap(page, 'Close');
  await tab(page, 'History').click();
  await sees(page, 'Filter due');
  await stop('demo-alarm-history');
}

async function tourNewAccount(page, stop) {
  await sees(page, 'No systems yet');
  await stop('no-systems');
  await tap(page, 'Enter an invitation');
  await stop('join');
  await tap(page, 'Back');
  await tap(page, 'Add system');
  await fill(page, { Serial: 'AB-12' });
  await tap(page, 'Add');
  await sees(page, 'The serial is 12');
  await stop('add-system');
  await tab(page, 'Settings').click();
  await sees(page, 'Notifications are blocked');
  await stop('settings');
  await tap(page, 'Change password');
  await stop('change-password');
}

async function tourCrowdedAccount(page, stop, { unit }) {
  await sees(page, 'Indoor unit not responding (E03)');
  await sees(page, '1 system offline');
  await dismissNotices(page);
  await stop('twenty-systems');
  for (const name of ['Cabin', 'Shop', 'Studio']) {
    await open(page, name);
    await sees(page, 'All off');
    await stop(`system-${name.toLowerCase()}`);
    if (name === 'Studio') await open(page, 'Lounge');
    if (name === 'Studio') await stop('zone-power-off');
    await home(page);
  }
  await open(page, LONG_NAME);
  await sees(page, 'All off');
  await stop('eight-zones');
  await open(page, 'People');
  await sees(page, 'owner@example.com');
  await stop('people');
  await tap(page, 'Back');
  unit.silence();
  await toggle(page, 'W'.repeat(30)).click();
  await tap(page, 'All off');
  await toggle(page, 'W'.repeat(30)).scrollIntoViewIfNeeded();
  const failure = sees(page, 'Unit did not respond');
  await stop('pending');
  await failure;
  await stop('no-answer');
  await seesNo(page, 'Unit did not respond');
  await open(page, LONG_NAME);
  await sees(page, 'Outlets');
  await stop('long-zone');
  await tap(page, 'Zone menu');
  await tap(page, 'Rename zone');
  await stop('rename');
  await tap(page, 'Cancel');
  await tap(page, 'Schedule');
  await addSlot(page, '10:00', '10:00', '40');
  await sees(page, 'must be earlier');
  await stop('slot-errors');
  await tap(page, 'Cancel');
  await page.getByRole('tab', { name: /^Alarms/ }).click();
  await sees(page, 'Acknowledge all');
  await stop('alarms');
  await page.context().setOffline(true);
  await home(page);
  await sees(page, 'You are offline');
  await stop('offline');
}

/** Visits every screen and state, calling `visit(page, name)` at each. */
export async function tour({ server, phone }, visit) {
  const walk = async (options, steps, extra) => {
    const page = await phone(options);
    await steps(page, (name) => visit(page, name), extra);
  };
  await walk({}, tourDemo);
  await walk({ owner: await server.signUp(), permissions: [] }, tourNewAccount);
  const { owner, big } = await crowdedAccount(server);
  await walk({ owner }, tourCrowdedAccount, big);
}
