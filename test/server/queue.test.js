import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PRIORITY, createQueue } from '../../server/systems/queue.js';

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
