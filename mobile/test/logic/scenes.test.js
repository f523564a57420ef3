import { createDemoWorld } from '../../api/demo/demoWorld';
import { scenesOf } from '../../api/demo/scenes';

function demoAt(hour) {
  jest.setSystemTime(new Date(2027, 0, 11, hour));
  const world = createDemoWorld('UTC');
  const [home] = world.homes;
  const play = (label) =>
    scenesOf(world)
      .find((scene) => scene.label === label)
      .play();
  return { world, home, play, codes: () => home.state().alarms.map(({ code }) => code) };
}

test.each([0, 6, 9, 15, 21])(
  'a failed heater is noticed at hour %d, and again after a repair',
  (hour) => {
    const { world, home, play, codes } = demoAt(hour);
    for (let round = 0; round < 2; round++) {
      const { now } = world.host();
      play('Heater fails');
      const raised = home.state().alarms.filter(({ raisedAt }) => Date.parse(raisedAt) > now);
      expect(raised.map(({ code }) => code)).toContain('Z03');
      play('Repair the heater');
      expect(codes()).not.toContain('Z03');
    }
  },
);

test('the demo opens with no active alarm, at any hour', () => {
  for (let hour = 0; hour < 24; hour += 2) {
    jest.setSystemTime(new Date(2027, 0, 11, hour, 20));
    const alarms = createDemoWorld('UTC').homes.flatMap((home) => home.state().alarms);
    expect([hour, alarms]).toEqual([hour, []]);
  }
});

test.each([1, 10, 19])('a frost night at hour %d is met by the guard, and then ends', (hour) => {
  const { home, play, codes } = demoAt(hour);
  play('Frost night, power off');
  expect(new Set(codes())).toEqual(new Set(['Z08']));
  expect(home.state().zones.map((zone) => zone.frostGuard)).toContain('heating');
  play('End the frost');
  expect([codes(), home.state().power]).toEqual([[], true]);
});

test('a frost night with the guard off raises the frost alarm', () => {
  const { home, play, codes } = demoAt(10);
  home.apply({ type: 'editSystem', frostGuard: false });
  play('Frost night, power off');
  expect([new Set(codes()), home.state().power]).toEqual([new Set(['Z05']), false]);
});

test('with its link cut the unit keeps to the schedule, and nobody is blamed', () => {
  const { world, home, play, codes } = demoAt(10);
  play('Cut the link');
  expect([home.state().connection, codes()]).toEqual(['offline', ['S01']]);
  const { now } = world.host();
  play('Restore the link');
  expect(home.state().zones[0]).toMatchObject({ targetC: 21.5, overrideUntil: null });
  const changes = home.records.activity.filter(({ at }) => at > now);
  expect([changes.map(({ source }) => source), codes()]).toEqual([['schedule'], []]);
});
