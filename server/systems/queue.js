import { Unavailable } from '../errors.js';

// A command waits out a batch at each of its steps, so a batch must take only a few milliseconds.
const BATCH_SYSTEMS = 16;
// Routine work shares one commit per pause, which leaves the disk free for owners' commands.
const ROUTINE_PAUSE = 50;
const MAX_WAITING_PER_SYSTEM = 1000;

/**
 * The one line to the database for changes to systems. Jobs of one serial keep their order, so an
 * urgent one takes the routine ones ahead of it along. `commit(batch)` gets a Map of serial to jobs,
 * settles them, and returns the serials whose jobs must be run again.
 */
export function createQueue(commit) {
  const waiting = new Map();
  const urgent = new Set();
  let routineAt = 0;
  let wasUrgent = false;
  let running = null;
  let timer = null;

  function take(serials) {
    const batch = new Map();
    for (const serial of serials) {
      if (batch.size === BATCH_SYSTEMS) break;
      batch.set(serial, waiting.get(serial));
      waiting.delete(serial);
      urgent.delete(serial);
    }
    return batch;
  }

  const routineWait = () =>
    waiting.size - urgent.size >= BATCH_SYSTEMS ? 0 : routineAt + ROUTINE_PAUSE - performance.now();

  function nextBatch() {
    // Urgent work goes first, but a stream of it must not keep a fault waiting.
    const overdue = wasUrgent && waiting.size > urgent.size && routineWait() <= 0;
    wasUrgent = urgent.size > 0 && !overdue;
    if (wasUrgent) return take(urgent);
    routineAt = performance.now();
    return take(waiting.keys());
  }

  async function runBatch() {
    // Lets everything that has arrived together share the commit.
    await new Promise(setImmediate);
    const batch = nextBatch();
    try {
      for (const serial of await commit(batch)) {
        waiting.set(serial, [...batch.get(serial), ...(waiting.get(serial) ?? [])]);
        urgent.add(serial);
      }
    } catch (error) {
      for (const job of [...batch.values()].flat()) job.reject(error);
    }
    running = null;
    schedule();
  }

  function schedule() {
    if (running || waiting.size === 0) return;
    const wait = urgent.size ? 0 : routineWait();
    if (wait <= 0) running = runBatch();
    else timer ??= setTimeout(endPause, wait);
  }

  function endPause() {
    timer = null;
    schedule();
  }

  function add(serial, job) {
    return new Promise((resolve, reject) => {
      if (!waiting.has(serial)) waiting.set(serial, []);
      const jobs = waiting.get(serial);
      if (jobs.length >= MAX_WAITING_PER_SYSTEM) throw new Unavailable();
      // Settled jobs linger until a full collection, and a fleet's results would fill the heap.
      const settle = job.needsResult ? resolve : () => resolve();
      jobs.push({ eventFor: job.eventFor, resolve: settle, reject });
      if (job.urgent) urgent.add(serial);
      schedule();
    });
  }

  async function drain() {
    while (running || waiting.size) {
      for (const serial of waiting.keys()) urgent.add(serial);
      schedule();
      await running;
    }
    clearTimeout(timer);
  }

  return { add, drain };
}
