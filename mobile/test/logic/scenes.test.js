import { createDemoWorld } from '../../api/demo/demoWorld';
import { scenesOf } from '../../api/demo/scenes';

test.each([0, 3, 6, 9, 12, 15, 18, 21])(
  'a failed heater is noticed at hour %d, and again after a repair',
  (hour) => {
    jest.setSystemTime(new Date(2027, 0, 11, hour));
    const world = createDemoWorld('UTC');
    const [home] = world.homes;
    const play = (label) =>
      scenesOf(world)
        .find((scene) => scene.label === label)
        .play();
    for (let round = 0; round < 2; round++) {
      const { now } = world.host();
      play('Heater fails');
      const raised = home.state().alarms.filter(({ raisedAt }) => Date.parse(raisedAt) > now);
      expect(raised.map(({ code }) => code)).toContain('Z03');
      play('Repair the heater');
    }
  },
);

test('the demo opens with no active alarm, at any hour', () => {
  for (let hour = 0; hour < 24; hour++) {
    jest.setSystemTime(new Date(2027, 0, 11, hour, 20));
    const alarms = createDemoWorld('UTC').homes.flatMap((home) => home.state().alarms);
    expect([hour, alarms]).toEqual([hour, []]);
  }
});
