import { accountsFor, changesBetween } from '../changes.js';
import { setOf } from '../settings.js';
import { fitted, shiftedEntry } from './log.js';
import { newWrite, outcomeOf } from './writes.js';

/** Works out who made each change that the equipment shows, and keeps the log of that. */
export function createJournal({ logId, lastEntry = 0, log = [], writes = [] }) {
  let previous = null;

  return {
    /** What must outlast a restart. */
    state: () => ({ logId, lastEntry, log, writes: writes.filter(({ logged }) => logged) }),

    /** Notes a write that is about to be made. Only one that is `logged` is stored and reported. */
    begin(write) {
      writes = [...writes, newWrite(write, previous)];
    },

    /** The latest write was taken or refused. Returns it. */
    end(ok) {
      const write = writes[writes.length - 1];
      writes = [...writes.slice(0, -1), { ...write, ok }];
      return write;
    },

    /** Returns the `entries` that a reading gives rise to, and the equipment's own `sideEffects`. */
    observe(reading, stamp) {
      const outcomes = writes.map((write) => outcomeOf(write, reading, stamp.at));
      writes = outcomes.map(({ rest }) => rest).filter(Boolean);
      const entries = outcomes.map(({ taken }) => taken).filter(Boolean);
      const unasked = (previous ? changesBetween(previous, reading) : []).filter(
        (change) => !entries.some(({ set }) => accountsFor(set, change, reading)),
      );
      previous = reading;
      const atWall = unasked.filter(({ sideEffect }) => !sideEffect);
      if (atWall.length)
        entries.push({ source: 'wall', set: setOf(atWall), ...stamp, logged: true });
      return { entries, sideEffects: unasked.filter(({ sideEffect }) => sideEffect) };
    },

    append({ logged, ...entry }) {
      log = fitted([...log, { n: ++lastEntry, ...entry }]);
    },

    /** The server has taken the log up to this entry. */
    dropUpTo(n) {
      log = log.filter((entry) => entry.n > n);
    },

    shiftTime(byMs) {
      log = log.map((entry) => shiftedEntry(entry, byMs));
      writes = writes.map((write) => shiftedEntry(write, byMs));
    },
  };
}
