import fc from 'fast-check';
import { ApiError, unreachable } from '../../api/apiError';
import { cache } from '../../services/cache';
import { switchAll } from '../../store/controlActions';
import { selectConnection } from '../../store/selectors';
import { openPhone, pass } from '../support/phone';
import { createServer } from '../support/server';

const NO_ANSWER = 'Home, Bedroom: Unit did not respond';
const forPosts = (value, otherwise) => (method) => (method === 'sendCommand' ? value : otherwise);

describe.each([
  ['by polling alone', false],
  ['with the live socket', true],
])('%s', (_name, live) => {
  let server;
  let phone;
  const atUnit = (index) => server.home.equipment().zones[index - 1];
  const posts = () => server.callsTo('sendCommand');
  beforeEach(async () => {
    server = createServer({ live });
    phone = await openPhone(server);
  });

  async function step(...changes) {
    for (const change of changes) {
      phone.change(1, { targetC: phone.zone(1).targetC + change }, { rest: true });
      await pass(200);
    }
  }

  test('two zones switched in quick succession both stay on while the unit lags', async () => {
    server.lag = 2000;
    const seen = [3, 5].map((index) => phone.watch(() => phone.zone(index).on));
    phone.change(3, { on: true });
    await pass(50);
    phone.change(5, { on: true });
    expect(phone.isWaiting()).toBe(true);
    await pass(5000);
    expect(seen).toEqual([
      [false, true],
      [false, true],
    ]);
    expect(phone.isWaiting()).toBe(false);
  });

  test('an older state never replaces a new target', async () => {
    const old = { type: 'state', state: server.home.state() };
    server.answerDelay = (method) => (method === 'listSystems' ? 2500 : 10);
    await pass(2000);
    const seen = phone.watch(() => phone.zone(1).targetC);
    phone.change(1, { targetC: 23 });
    for (const wait of [2000, 9000]) {
      server.broadcast(old);
      await pass(wait);
    }
    expect(seen).toEqual([21, 23]);
  });

  test('quick steps only rise, and go as one command', async () => {
    const seen = phone.watch(() => phone.zone(1).targetC);
    await step(0.5, 0.5, 0.5, 0.5);
    await pass(4000);
    expect(seen).toEqual([21, 21.5, 22, 22.5, 23]);
    expect([atUnit(1).targetC, posts().length]).toEqual([23, 1]);
  });

  test('steps up and back down end at the start, and the traffic stops', async () => {
    server.lag = 2000;
    await step(0.5, 0.5, 0.5);
    await pass(600);
    await step(-0.5, -0.5, -0.5);
    await pass(30_000);
    expect([phone.zone(1).targetC, atUnit(1).targetC, posts().length]).toEqual([21, 21, 2]);
  });

  test('an answer after 9 s is in time', async () => {
    server.lag = 9000;
    const seen = phone.watch(() => phone.zone(3).on);
    phone.change(3, { on: true });
    await pass(12_000);
    expect([seen, phone.message()]).toEqual([[false, true], undefined]);
  });

  test('a command that reaches the unit after 15 s is dropped', async () => {
    server.lag = 15_000;
    phone.change(3, { on: true });
    await pass(20_000);
    expect([phone.zone(3).on, atUnit(3).on, phone.message()]).toEqual([false, false, NO_ANSWER]);
  });

  test('a change that shows late reverts at 10 s, then follows the unit', async () => {
    server.silent = true;
    phone.change(3, { on: true });
    await pass(9990);
    expect(phone.zone(3).on).toBe(true);
    await pass(20);
    expect([phone.zone(3).on, phone.message()]).toEqual([false, NO_ANSWER]);
    await pass(5000);
    server.atWall({ zones: [{ index: 3, on: true }] });
    await pass(4000);
    expect(phone.zone(3).on).toBe(true);
  });

  test('a silent server reverts at 10 s, and the stalled command is never applied', async () => {
    server.delay = () => 12_000;
    phone.change(3, { on: true });
    await pass(10_010);
    expect([phone.zone(3).on, phone.message()]).toEqual([false, NO_ANSWER]);
    await pass(20_000);
    expect([atUnit(3).on, posts().length, phone.reach()]).toEqual([false, 1, 'away']);
  });

  test.each([
    ['hangs', () => new Promise(() => undefined)],
    ['is cut off', () => Promise.reject(unreachable())],
  ])('a command whose reply %s is found to have worked', async (_how, reply) => {
    const { sendCommand } = server.api;
    server.api.sendCommand = (...args) => sendCommand(...args).then(reply);
    const seen = phone.watch(() => phone.zone(3).on);
    phone.change(3, { runForMinutes: 30 });
    await pass(12_000);
    expect([seen, phone.message(), posts().length]).toEqual([[false, true], undefined, 1]);
  });

  test('a target set on a zone that is off leaves it off', async () => {
    phone.change(3, { targetC: 18 });
    await pass(2000);
    expect(atUnit(3)).toMatchObject({ on: false, targetC: 18 });
  });

  test('a unit unheard for over two minutes is offline, and gets no command', async () => {
    server.atWall({});
    server.silent = true;
    await pass(118_000);
    expect(selectConnection(phone.getState(), 'home')).toBe('online');
    await pass(4000);
    phone.change(3, { on: true });
    await pass(1000);
    expect([selectConnection(phone.getState(), 'home'), posts()]).toEqual(['offline', []]);
  });

  test('each outlet step reads back, and a value off the steps is left alone', async () => {
    const outlet = () => phone.zone(2).outlets[0];
    for (let outputPct = 0; outputPct <= 100; outputPct += 10) {
      phone.change(2, { outlets: [{ outletId: outlet().id, outputPct }] });
      await pass(1500);
      expect([outlet().outputPct, phone.isWaiting()]).toEqual([outputPct, false]);
    }
    server.atWall({ zones: [{ index: 2, outlets: [{ index: 1, outputPct: 35 }] }] });
    await pass(5000);
    expect([outlet().outputPct, posts().length]).toEqual([35, 11]);
  });

  test('a refusal shows its reason', async () => {
    server.atWall({ power: false });
    phone.change(1, { targetC: 23 });
    await pass(500);
    expect([phone.zone(1).targetC, phone.message()]).toEqual([
      21,
      'Home, Living room: Turn the system on to change this',
    ]);
  });

  test('a change that a later one replaced raises no error', async () => {
    server.failure = () => (posts().length === 1 ? new ApiError('refused', 'No') : null);
    phone.change(1, { targetC: 22 });
    await pass(5);
    phone.change(1, { targetC: 23 });
    await pass(12_000);
    expect([atUnit(1).targetC, phone.message()]).toEqual([23, undefined]);
  });

  test('Undo puts back switches and timers', async () => {
    const switches = () => phone.system().zones.map(({ on, timerUntil }) => [on, timerUntil]);
    phone.change(3, { runForMinutes: 60 });
    await pass(4000);
    const before = switches();
    phone.dispatch(switchAll('home', false));
    await pass(4000);
    expect(switches()).toEqual(before.map(() => [false, null]));
    phone.dispatch(phone.getState().messages.foot.undo);
    await pass(4000);
    expect(switches()).toEqual(before);
  });

  test('a command that meets a 401 signs out, and is not sent again', async () => {
    server.failure = forPosts(new ApiError('unauthorized', 'Sign in again'), null);
    phone.change(3, { on: true });
    await pass(100);
    expect(phone.getState().session.mode).toBe('signedOut');
    expect([phone.getState().pending, phone.message()]).toEqual([{}, undefined]);
    phone = await openPhone(server);
    await pass(12_000);
    expect([phone.zone(3).on, posts().length]).toEqual([false, 1]);
  });

  test.each([-3_600_000, 3_600_000])(
    'a phone clock off by %d ms changes nothing',
    async (clockAhead) => {
      phone.quit();
      await cache.snapshot.clear();
      server = createServer({ live, clockAhead });
      phone = await openPhone(server);
      phone.change(3, { on: true });
      await pass(2000);
      expect([atUnit(3).on, selectConnection(phone.getState(), 'home')]).toEqual([true, 'online']);
    },
  );
});

test('whatever the network does, the screen settles on the unit and no expired tap applies', async () => {
  const event = fc.record({
    kind: fc.constantFrom('tap', 'tap', 'tap', 'delay', 'lag', 'drop', 'restart'),
    index: fc.integer({ min: 1, max: 3 }),
    ms: fc.constantFrom(10, 300, 3000, 9500, 13_000),
    wait: fc.constantFrom(0, 50, 700, 4000),
  });
  const settings = (zones) => zones.map(({ on, targetC }) => [on, targetC]);

  async function play(live, events) {
    jest.clearAllTimers();
    await cache.snapshot.clear();
    const server = createServer({ live });
    const phone = await openPhone(server);
    const tappedAt = new Map();
    const applied = new Map();
    setInterval(() => {
      for (const { targetC } of server.home.equipment().zones) {
        if (tappedAt.has(targetC) && !applied.has(targetC)) applied.set(targetC, Date.now());
      }
    }, 100);
    const happenings = {
      tap({ index }) {
        // Each tap has a target of its own, by which it is known at the unit.
        const targetC = 22 + tappedAt.size / 2;
        tappedAt.set(targetC, Date.now());
        phone.change(index, { targetC, on: !phone.zone(index).on }, { rest: index === 1 });
      },
      delay: ({ ms, index }) => (server[index === 1 ? 'answerDelay' : 'delay'] = () => ms),
      lag: ({ ms }) => (server.lag = ms),
      drop: () => server.sockets.clear(),
      restart({ ms }) {
        server.down = true;
        server.dropSockets();
        setTimeout(() => (server.down = false), ms);
      },
    };
    for (const each of events) {
      happenings[each.kind](each);
      await pass(each.wait);
    }
    server.delay = server.answerDelay = () => 10;
    await pass(70_000);
    expect(settings(phone.system().zones)).toEqual(settings(server.home.equipment().zones));
    expect([phone.isWaiting(), phone.reach()]).toEqual([false, 'up']);
    for (const [targetC, at] of applied)
      expect(at - tappedAt.get(targetC)).toBeLessThanOrEqual(10_100);
    phone.quit();
  }

  const events = fc.array(event, { minLength: 6, maxLength: 16 });
  await fc.assert(fc.asyncProperty(fc.boolean(), events, play), {
    seed: 2027,
    numRuns: 30,
    endOnFailure: true,
  });
});
