import { inTempUnit } from '@hvac-zone-control/core';

const LEAST_SPAN = 4;
const END_MARGIN = 4;

/** The paths of a zone's chart in a box of `width` by `height`, or null with nothing to draw. */
export function chartOf(points, { width, height, tempUnit }) {
  const values = points
    .flatMap((point) => [point.ambientC, point.targetC])
    .filter((value) => value !== null)
    .map((value) => inTempUnit(value, tempUnit));
  if (!values.length) return null;
  const low = Math.floor(Math.min(...values) - 0.3);
  const high = Math.max(Math.ceil(Math.max(...values) + 0.3), low + LEAST_SPAN);
  const step = (width - END_MARGIN) / points.length;
  const x = (position) => (position + 0.5) * step;
  const y = (celsius) => (height * (high - inTempUnit(celsius, tempUnit))) / (high - low);
  const at = (...numbers) => numbers.map((number) => number.toFixed(1)).join(' ');
  const path = (piece) => points.map(piece).join('');

  return {
    low,
    high,
    x,
    y,
    positionAt: (offset) => Math.floor(offset / step),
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
    band: (call) =>
      path((point, position) => {
        if (point.call !== call) return '';
        const left = position * step;
        return `M${at(left, 0)}H${at(left + step * point.callingShare)}V${height}H${at(left)}Z`;
      }),
  };
}
