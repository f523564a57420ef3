import { MINUTE } from '#core';

// Some equipment cannot tell "power off" from "every zone off". A driver that has stopped it for one
// of them remembers which, as the fact `idle`: `{power}`, the owner's power switch.

const STOP_TAKES_AT_MOST = MINUTE;

/** That fact while the equipment stands still, else null. */
export const idleOf = (isStopped, memory) => (isStopped && memory.facts.idle) || null;

export const idling = (power) => ({ idle: { power, askedAt: Date.now() } });

export const NOT_IDLING = { idle: null };

/** A start at the wall ends it, but a reading from before our stop took effect does not. */
export function watchIdle(isStopped, memory) {
  const { idle } = memory.facts;
  if (!idle) return;
  const stopping = idle.askedAt && Math.abs(Date.now() - idle.askedAt) < STOP_TAKES_AT_MOST;
  if (isStopped) memory.keep({ idle: { power: idle.power } });
  else if (!stopping) memory.keep(NOT_IDLING);
}
