import { HOUR, MINUTE } from '#core';
import { isFrost, rankOf } from './notice.js';
import { causeOf, forgetExcess, markTold, trackNews, trackSystem } from './tracking.js';

const NOTICES_PER_HOUR = 20;

// `sentAt` has the last hour's notices, and `alarmToldAt` the last one with a new alarm in it.
// While `summaryAt` is set, all but frost waits for it.
const firstState = (now) => ({
  at: now,
  entries: [],
  leftOut: 0,
  sentAt: [],
  alarmToldAt: null,
  summaryAt: null,
});

/** A copy of the state for use at `now`. If the clock was set, its times move with it. */
function stateAt(state, now, { id, stepMs }) {
  // Only the process that saved it knows of steps since. Any can see that it lies ahead.
  const step = state.clock?.id === id ? stepMs - state.clock.stepMs : 0;
  const moved = (time) => time && time + Math.min(step, now - state.at);
  return {
    ...state,
    at: now,
    clock: { id, stepMs },
    entries: state.entries.map((entry) => ({
      ...entry,
      remindAt: moved(entry.remindAt),
      heldUntil: moved(entry.heldUntil),
    })),
    sentAt: state.sentAt.map(moved).filter((time) => time > now - HOUR),
    alarmToldAt: moved(state.alarmToldAt),
    summaryAt: moved(state.summaryAt),
  };
}

/** The earliest time at which an untold entry may go. */
function earliestTimeOf({ alarm, untold, heldUntil }, { sentAt, alarmToldAt, summaryAt }) {
  // A reminder or an end never makes a new alarm wait.
  const previous = untold === 'raised' ? alarmToldAt : sentAt.at(-1);
  const waits = [previous && previous + MINUTE, heldUntil, isFrost(alarm) ? null : summaryAt];
  return Math.max(0, ...waits.filter(Boolean));
}

const untoldIn = (tracked) => [...tracked.values()].filter(({ untold }) => untold);

function noteSent(state, entries, now) {
  state.sentAt.push(now);
  if (entries.some(({ untold }) => untold === 'raised')) state.alarmToldAt = now;
  if (state.sentAt.length >= NOTICES_PER_HOUR) state.summaryAt ??= now + HOUR;
}

/** Takes what may be told now out of `tracked`, as `{entries, leftOut, isSummary}` or null. */
function takeBatch(state, tracked, now) {
  const entries = untoldIn(tracked).filter((entry) => earliestTimeOf(entry, state) <= now);
  const isSummary = state.summaryAt !== null && state.summaryAt <= now;
  if (isSummary) state.summaryAt = entries.length >= NOTICES_PER_HOUR ? now + HOUR : null;
  if (entries.length === 0) return null;

  const leftOut = isSummary || state.summaryAt === null ? state.leftOut : 0;
  state.leftOut -= leftOut;
  markTold(tracked, entries);
  noteSent(state, entries, now);
  return { entries, leftOut, isSummary };
}

/**
 * Decides what a system's people are told now, from its stored alert state and the `news` since.
 * Returns that `batch` or null, the next `state`, and when (`dueAt`) and how pressingly (`rank`)
 * to ask again.
 */
export function pace(stored, { news, system, now, clock }) {
  const state = stateAt(stored ?? firstState(now), now, clock);
  const tracked = new Map(state.entries.map((entry) => [causeOf(entry.alarm), entry]));
  for (const each of news) trackNews(tracked, each, now);
  state.leftOut += forgetExcess(tracked);
  trackSystem(tracked, system, now);
  const batch = takeBatch(state, tracked, now);
  state.entries = [...tracked.values()];

  const times = [
    ...untoldIn(tracked).map((entry) => earliestTimeOf(entry, state)),
    ...state.entries.map(({ remindAt }) => remindAt),
    state.summaryAt,
  ].filter((time) => time !== null);
  return {
    batch,
    state,
    dueAt: times.length ? Math.min(...times) : null,
    rank: rankOf(state.entries.map(({ alarm }) => alarm)),
  };
}
