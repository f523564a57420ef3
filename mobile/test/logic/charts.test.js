import { barsOf, chartOf } from '../../helpers/chartGeometry';

const BOX = { width: 100, height: 100, tempUnit: 'C' };

const point = (ambientC, more) => ({
  ambientC,
  minC: ambientC,
  maxC: ambientC,
  targetC: null,
  outletChanges: [],
  ...more,
});

test('a missing reading is a gap in the line and the band, not a zero', () => {
  const chart = chartOf(
    [20, 20.5, null, 21].map((reading) => point(reading)),
    BOX,
  );
  expect(chart.low).toBe(19);
  expect(chart.ambient.match(/M/g)).toHaveLength(2);
  expect(chart.band.match(/M/g)).toHaveLength(2);
  expect(chartOf([point(null)], BOX)).toBeNull();
});

test('the scale reaches the lowest reading, not only the average', () => {
  expect(chartOf([point(14.3, { minC: 3, maxC: 20 })], BOX)).toMatchObject({ low: 2, high: 21 });
});

test('cooling stands on heating, and a day without either has no bar', () => {
  const days = [
    { heatMinutes: 60, coolMinutes: 30 },
    { heatMinutes: 0, coolMinutes: 0 },
  ];
  expect(barsOf(days, BOX)).toMatchObject({
    hours: 2,
    bars: [
      { heat: { y: 50, height: 50 }, cool: { y: 25, height: 25 } },
      { heat: { height: 0 }, cool: { height: 0 } },
    ],
  });
});
