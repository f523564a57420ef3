import { MINUTE } from '#core';

// This equipment must not run with every zone shut, so for "all zones off" we stop it, leave its
// dampers alone, and remember that the owner's power switch did not move.

const STOP_TAKES_AT_MOST = MINUTE;

/** `{power}` as the owner left it while the unit stands still for want of zones, else null. */
export const idleOf = ({ info }, memory) => (info.state === 'off' && memory.facts.idle) || null;

export const idling = (power) => ({ idle: { power, askedAt: Date.now() } });

export const NOT_IDLING = { idle: null };

/** A start at the tablet ends it, but a reading from before our stop took effect does not. */
export function watchIdle({ info }, memory) {
  const { idle } = memory.facts;
  if (!idle) return;
  const stopping = idle.askedAt && Math.abs(Date.now() - idle.askedAt) < STOP_TAKES_AT_MOST;
  if (info.state === 'off') memory.keep({ idle: { power: idle.power } });
  else if (!stopping) memory.keep(NOT_IDLING);
}
