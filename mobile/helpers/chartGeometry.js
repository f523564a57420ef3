import { inTempUnit } from '@hvac-zone-control/core';

const LEAST_SPAN = 4;

/** The positions of the points that have a reading, split at each gap. */
function stretchesOf(points) {
  const stretches = [];
  points.forEach(({ ambientC }, position) => {
    if (ambientC === null) return;
    if (points[position - 1]?.ambientC == null) stretches.push([]);
    stretches[stretches.length - 1].push(position);
  });
  return stretches;
}

/** The paths of a zone's chart in a box of `width` by `height`, or null with nothing to draw. */
export function chartOf(points, { width, height, tempUnit }) {
  const values = points
    .flatMap((point) => [point.minC, point.maxC, point.targetC])
    .filter((value) => value !== null)
    .map((value) => inTempUnit(value, tempUnit));
  if (!values.length) return null;
  const low = Math.floor(Math.min(...values) - 0.3);
  const high = Math.max(Math.ceil(Math.max(...values) + 0.3), low + LEAST_SPAN);
  const step = width / points.length;
  const x = (position) => (position + 0.5) * step;
  const y = (celsius) => (height * (high - inTempUnit(celsius, tempUnit))) / (high - low);
  const at = (...numbers) => numbers.map((number) => number.toFixed(1)).join(' ');
  const path = (piece) => points.map(piece).join('');

  return {
    low,
    high,
    x,
    y,
    // A line lifts off at each missing reading; "h0" leaves a dot where one stands alone.
    ambient: path(({ ambientC }, position) => {
      if (ambientC === null) return '';
      const spot = at(x(position), y(ambientC));
      return points[position - 1]?.ambientC == null ? `M${spot}h0` : `L${spot}`;
    }),
    target: path(({ targetC }, position) => {
      if (targetC === null) return '';
      const carriesOn = points[position - 1]?.targetC === targetC;
      return `${carriesOn ? '' : `M${at(position * step, y(targetC))}`}H${at((position + 1) * step)}`;
    }),
    // One outline for each stretch of readings: along the highest, and back along the lowest.
    band: stretchesOf(points)
      .map((positions) => {
        const edge = (field) => positions.map((each) => at(x(each), y(points[each][field])));
        return `M${[...edge('maxC'), ...edge('minC').reverse()].join('L')}Z`;
      })
      .join(''),
    outletMarks: path(({ outletChanges }, position) =>
      outletChanges.length ? `M${at(x(position), height)}V6l-3.5 -6h7l-3.5 6Z` : '',
    ),
    calls: (call) =>
      path((point, position) => {
        if (point.call !== call) return '';
        const left = position * step;
        return `M${at(left, 0)}H${at(left + step * point.callingShare)}V${height}H${at(left)}Z`;
      }),
  };
}

const WIDEST_BAR = 22;

/** The bars of `days`, cooling stacked on heating, on a scale from 0 to whole `hours`. */
export function barsOf(days, { width, height }) {
  const totals = days.map((day) => day.heatMinutes + day.coolMinutes);
  const hours = Math.max(1, Math.ceil(Math.max(...totals) / 60));
  const step = width / days.length;
  const barWidth = Math.min(WIDEST_BAR, step * 0.7);
  // A few minutes still show.
  const heightOf = (minutes) => minutes && Math.max(2, (height * minutes) / (hours * 60));
  const bars = days.map(({ heatMinutes, coolMinutes }, position) => {
    const column = { x: (position + 0.5) * step - barWidth / 2, width: barWidth };
    const [heat, cool] = [heatMinutes, coolMinutes].map(heightOf);
    return {
      column: { ...column, y: 0, height },
      heat: { ...column, y: height - heat, height: heat },
      cool: { ...column, y: height - heat - cool, height: cool },
    };
  });
  return { hours, bars };
}
