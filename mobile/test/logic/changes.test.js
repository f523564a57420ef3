import { applyPreset, setSystem, switchAll } from '../../store/controlActions';
import { deletePreset, savePreset } from '../../store/presetActions';
import { editSystem, renameZone } from '../../store/systemActions';
import { openPhone, pass } from '../support/phone';
import { createServer } from '../support/server';

let server;
let phone;
beforeEach(async () => {
  server = createServer();
  phone = await openPhone(server);
});

const switches = () => server.home.equipment().zones.map((zone) => zone.on);
const loseReplyTo = (lost) => (server.answerDelay = (method) => (method === lost ? 60_000 : 10));

/** Resolves to 'saved', or to the error's code. */
async function outcomeOf(action) {
  const outcome = phone.dispatch(action).then(
    () => 'saved',
    (error) => error.code,
  );
  await pass(21_000);
  return outcome;
}

describe('a change whose reply is lost', () => {
  test.each([
    ['editSystem', editSystem('home', { name: 'Villa' })],
    ['renameZone', renameZone('home_z1', 'Lounge')],
    ['savePreset', savePreset('home', { name: 'Day' })],
  ])('is found to have worked: %s', async (method, action) => {
    loseReplyTo(method);
    expect([await outcomeOf(action), server.callsTo(method).length]).toEqual(['saved', 1]);
  });

  test('fails if it never reached the server', async () => {
    server.delay = (method) => (method === 'renameZone' ? 60_000 : 10);
    expect(await outcomeOf(renameZone('home_z1', 'Lounge'))).toBe('unreachable');
  });

  test('is called unconfirmed if the server cannot be asked', async () => {
    server.answerDelay = () => 60_000;
    expect(await outcomeOf(renameZone('home_z1', 'Lounge'))).toBe('unconfirmed');
  });
});

test('deleting a preset that is gone already is no failure', async () => {
  expect(await outcomeOf(deletePreset('home', 'gone'))).toBe('saved');
});

test.each([0, 150, 2000])('Undo restores all after a second All off %d ms later', async (gap) => {
  const before = switches();
  phone.dispatch(switchAll('home', false));
  await pass(gap);
  phone.dispatch(switchAll('home', false));
  await pass(2000);
  expect(switches()).not.toContain(true);
  phone.dispatch(phone.getState().messages.foot.undo);
  await pass(2000);
  expect(switches()).toEqual(before);
});

test.each([
  ['All on', () => switchAll('home', true)],
  ['a preset', () => applyPreset('home', phone.system().presets[0])],
])('a zone that stays on keeps its timer through %s', async (_name, action) => {
  phone.change(3, { runForMinutes: 60 });
  await outcomeOf(savePreset('home', { name: 'Day' }));
  const { timerUntil } = server.home.state().zones[2];
  server.atWall({ zones: [{ index: 1, on: false }] });
  await pass(1000);
  phone.dispatch(action());
  await pass(2000);
  expect(timerUntil).not.toBeNull();
  expect([switches()[0], server.home.state().zones[2].timerUntil]).toEqual([true, timerUntil]);
});

test('a preset saved while a change is pending holds what the screen shows', async () => {
  server.lag = 3000;
  phone.change(1, { targetC: 24 }, { rest: true });
  await outcomeOf(savePreset('home', { name: 'Warm' }));
  expect(phone.system().presets[0].zones[0].targetC).toBe(24);
});

test('no preset is saved if the pending change fails', async () => {
  server.silent = true;
  phone.change(1, { targetC: 24 });
  expect(await outcomeOf(savePreset('home', { name: 'Warm' }))).toBe('no_answer');
  expect(phone.system().presets).toEqual([]);
});

test('a failed command to a whole system names the system', async () => {
  server.silent = true;
  phone.dispatch(setSystem('home', 'power', false));
  await pass(10_100);
  expect(phone.message()).toBe('Home: Unit did not respond');
});

test.each([
  ['a switch', () => phone.change(3, { on: true })],
  ['a new name', () => phone.dispatch(renameZone('home_z1', 'Lounge')).catch(() => undefined)],
])('a connection that hangs is noticed within 10 s of %s', async (_name, tap) => {
  server.sockets.clear();
  server.delay = () => 60_000;
  tap();
  await pass(9000);
  expect(phone.reach()).toBe('away');
});
