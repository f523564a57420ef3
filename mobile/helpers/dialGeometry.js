// The dial is three quarters of a circle, open at the foot. A `share` runs from 0 to 1 along it.

export const DIAL = { width: 216, height: 196, centre: 108, radius: 92, stroke: 16 };

const SWEEP = 1.5 * Math.PI;

const clamp = (share) => Math.min(1, Math.max(0, share));

export function pointAt(share) {
  const angle = (clamp(share) - 0.5) * SWEEP;
  return {
    x: DIAL.centre + DIAL.radius * Math.sin(angle),
    y: DIAL.centre - DIAL.radius * Math.cos(angle),
  };
}

export const shareAt = ({ x, y }) =>
  clamp(Math.atan2(x - DIAL.centre, DIAL.centre - y) / SWEEP + 0.5);

export function arcTo(share) {
  const [from, to] = [pointAt(0), pointAt(share)];
  const large = clamp(share) * SWEEP > Math.PI ? 1 : 0;
  return `M${from.x} ${from.y}A${DIAL.radius} ${DIAL.radius} 0 ${large} 1 ${to.x} ${to.y}`;
}
