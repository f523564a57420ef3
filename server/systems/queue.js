import { Unavailable } from '../errors.js';

// A command waits out a batch at each of its steps, so a batch must take only a few milliseconds.
export const BATCH_SYSTEMS = 16;
// However busy owners are, a command that the unit has answered must not time out here.
const KEPT_FOR_ANSWERS = BATCH_SYSTEMS / 2;
// Routine work shares one commit per pause, which leaves the disk free for owners' commands.
const ROUTINE_PAUSE = 50;
// A command takes several rounds of the event loop, and must not meet a batch of a flood in each.
const FLOOD_PAUSE = 1;
// Urgent work goes first, but a stream of it must not keep a fleet's faults waiting.
const ROUTINE_PATIENCE = 20;
const MAX_WAITING_PER_SYSTEM = 1000;

/** An owner is waiting; a schedule's or timer's command would time out; or neither. */
export const PRIORITY = { owner: 'owner', answer: 'answer', routine: 'routine' };

/**
 * The one line to the database for changes to systems. Tasks of one serial keep their order, so an
 * urgent one takes the routine ones ahead of it along. `commit(batch)` gets a Map of serial to tasks,
 * settles them, and returns the serials whose tasks must be run again.
 */
export function createQueue(commit) {
  const waiting = new Map();
  const routine = new Set();
  const answers = new Set();
  const owners = new Set();
  const lines = { owner: owners, answer: answers, routine };
  let routineAt = -Infinity;
  let wasUrgent = false;
  let running = null;
  let timer = null;

  const hasUrgent = () => owners.size + answers.size > 0;

  /** Adds from the head of a line until the batch has `size` systems. */
  function fill(batch, serials, size = BATCH_SYSTEMS) {
    for (const serial of serials) {
      if (batch.size >= size) return;
      batch.set(serial, waiting.get(serial));
      for (const holder of [waiting, routine, answers, owners]) holder.delete(serial);
    }
  }

  const sinceRoutine = () => performance.now() - routineAt;
  const routineWait = () =>
    (routine.size >= BATCH_SYSTEMS ? FLOOD_PAUSE : ROUTINE_PAUSE) - sinceRoutine();

  function nextBatch() {
    const overdue =
      wasUrgent && routine.size > 0 && sinceRoutine() >= ROUTINE_PATIENCE && routineWait() <= 0;
    wasUrgent = hasUrgent() && !overdue;
    const batch = new Map();
    if (wasUrgent) fill(batch, answers, KEPT_FOR_ANSWERS);
    else fill(batch, routine);
    fill(batch, owners);
    fill(batch, answers);
    return batch;
  }

  async function runBatch() {
    // Lets everything that has arrived together share the commit.
    await new Promise(setImmediate);
    const batch = nextBatch();
    try {
      for (const serial of await commit(batch)) {
        waiting.set(serial, [...batch.get(serial), ...(waiting.get(serial) ?? [])]);
        for (const { priority } of waiting.get(serial)) lines[priority].add(serial);
      }
    } catch (error) {
      for (const task of [...batch.values()].flat()) task.reject(error);
    }
    // A Map holds on to what it has deleted until a full collection, here a fleet's reports.
    for (const tasks of batch.values()) tasks.length = 0;
    if (!wasUrgent) routineAt = performance.now();
    running = null;
    schedule();
  }

  function schedule() {
    if (running || waiting.size === 0) return;
    const wait = hasUrgent() ? 0 : routineWait();
    if (wait <= 0) running = runBatch();
    else timer ??= setTimeout(endPause, wait);
  }

  function endPause() {
    timer = null;
    schedule();
  }

  function add(serial, task) {
    return new Promise((resolve, reject) => {
      if (!waiting.has(serial)) waiting.set(serial, []);
      const tasks = waiting.get(serial);
      if (tasks.length >= MAX_WAITING_PER_SYSTEM) throw new Unavailable();
      tasks.push({ eventFor: task.eventFor, priority: task.priority, resolve, reject });
      lines[task.priority].add(serial);
      schedule();
    });
  }

  async function drain() {
    while (running || waiting.size) {
      for (const serial of waiting.keys()) owners.add(serial);
      schedule();
      await running;
    }
    clearTimeout(timer);
  }

  return { add, drain };
}
