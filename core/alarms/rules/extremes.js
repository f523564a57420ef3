import { THRESHOLDS } from '../thresholds.js';

const beyondLimit =
  ({ limitC, after, clearC }, side) =>
  (beyondMs, { ambientC, elapsed }) => {
    if (ambientC === null) return { memory: beyondMs };
    const excess = (ambientC - limitC) * side;
    if (excess <= -clearC) return { alarm: false };
    if (excess <= 0) return {};
    const memory = beyondMs === undefined ? 0 : beyondMs + elapsed;
    return memory < after ? { memory } : { memory, alarm: { ambientC } };
  };

export const frost = beyondLimit(THRESHOLDS.Z05, -1);

export const overheating = beyondLimit(THRESHOLDS.Z06, 1);
