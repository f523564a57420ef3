import assert from 'node:assert/strict';
import { it } from 'node:test';
import { BATCH_SYSTEMS, PRIORITY, createQueue } from '../../server/systems/queue.js';

/** Queues `[serial, priority, name]` tasks all at once, and resolves to their names by batch. */
async function batchesOf(tasks) {
  const batches = [];
  const queue = createQueue(async (batch) => {
    const taken = [...batch.values()].flat();
    batches.push(taken.map((task) => task.eventFor()));
    for (const task of taken) task.resolve();
    return [];
  });
  await Promise.all(
    tasks.map(([serial, priority, name = serial]) =>
      queue.add(serial, { priority, eventFor: () => name }),
    ),
  );
  return batches;
}

const many = (what, priority) => Array.from({ length: 100 }, (_, at) => [what + at, priority]);

it('puts an owner ahead of the answers to a fleet’s schedules, and those ahead of reports', async () => {
  const [first] = await batchesOf([
    ...many('report', PRIORITY.routine),
    ...many('answer', PRIORITY.answer),
    ['tap', PRIORITY.owner],
  ]);
  assert.deepEqual(
    first.filter((name) => !name.startsWith('answer')),
    ['tap'],
  );
});

it('does not let a stream of owners’ work keep an answer waiting', async () => {
  const [first] = await batchesOf([...many('tap', PRIORITY.owner), ['answer', PRIORITY.answer]]);
  assert.ok(first.includes('answer'));
});

it('keeps the order of one system’s tasks, whatever their priority', async () => {
  const batches = await batchesOf([
    ['unit', PRIORITY.routine, 'report'],
    ['unit', PRIORITY.answer, 'answer'],
    ['unit', PRIORITY.owner, 'tap'],
  ]);
  assert.deepEqual(batches, [['report', 'answer', 'tap']]);
});

it('does not let a stream of urgent work keep reports waiting', async () => {
  const batches = await batchesOf([...many('tap', PRIORITY.owner), ['fault', PRIORITY.routine]]);
  assert.ok(batches[1].includes('fault'));
});

it('lets a command through, at each of its steps, while 5,000 systems wake', async () => {
  let woken = 0;
  const queue = createQueue(async (batch) => {
    for (const task of [...batch.values()].flat()) task.resolve(task.eventFor());
    return [];
  });
  const wake = { priority: PRIORITY.routine, eventFor: () => woken++ };
  const wakes = Array.from({ length: 5000 }, (_, at) => queue.add(`silent${at}`, wake));
  await wakes[100];
  for (const step of ['request', 'answer']) {
    const before = woken;
    await queue.add('home', { priority: PRIORITY.owner, eventFor: () => step });
    assert.ok(woken - before <= BATCH_SYSTEMS, `${woken - before} woke before the ${step}`);
  }
  await Promise.all(wakes);
});
