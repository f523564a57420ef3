import { clockOfMinutes } from '../../index.js';

/** Park and Miller's generator: the same choices for the same seed. */
export function createRandom(seed) {
  let state = (seed * 2654435761) % 2147483647 || 1;
  const fraction = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const upTo = (limit) => Math.floor(fraction() * limit);
  return {
    upTo,
    chance: (share) => fraction() < share,
    oneOf: (...items) => items[upTo(items.length)],
  };
}

/** A week of slots on quarter hours, some touching, also at midnight. None begins as the clocks change. */
export function randomSlots(random) {
  const coolTargetC = random.oneOf(undefined, 25);
  return [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => {
    const inner = Array.from({ length: 3 }, () => 15 * (16 + random.upTo(80)));
    const edges = [...new Set([0, ...inner, 1440])].sort((a, b) => a - b).map(clockOfMinutes);
    return edges
      .slice(1)
      .map((end, at) => ({
        weekday,
        start: edges[at],
        end,
        targetC: random.oneOf(18, 21),
        coolTargetC,
      }))
      .filter((_, at) => at === 1 || random.chance(0.5));
  });
}
