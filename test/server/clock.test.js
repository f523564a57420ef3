import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core';
import { createClock, timeSourceOf } from '../../server/clock.js';
import { createLog } from '../../server/log.js';

const START = Date.parse('2026-01-14T12:00Z');

function machine(options) {
  const time = { now: START, steady: 0, slept: 0 };
  const source = { now: () => time.now, steady: () => time.steady, slept: () => time.slept };
  const clock = createClock({ ...source, ...options }, createLog('silent'));
  const moving =
    (...counters) =>
    (ms) => {
      for (const counter of counters) time[counter] += ms;
      return clock.read().clock;
    };
  return {
    clock,
    pass: moving('now', 'steady'),
    step: moving('now'),
    suspend: moving('now', 'slept'),
  };
}

it('adds up the steps, and is unsettled for an hour of real time after each', () => {
  const { clock, pass, step } = machine();
  assert.equal(pass(DAY).unsettled, false);
  assert.equal(step(365 * DAY).stepMs, 365 * DAY);
  pass(MINUTE);
  assert.equal(step(-365 * DAY).stepMs, 0);
  assert.deepEqual([pass(59 * MINUTE).unsettled, clock.mayExpire()], [true, false]);
  assert.deepEqual([pass(MINUTE).unsettled, clock.mayExpire()], [false, true]);
});

it('takes neither the trimming of a clock nor a suspended machine for a step', () => {
  const { clock, step, suspend } = machine();
  for (let trim = 0; trim < 100; trim++) step(100);
  const { stepMs, unsettled } = suspend(8 * HOUR);
  assert.deepEqual([stepMs, unsettled], [0, false]);
  assert.equal(clock.read().jumpedTo, clock.read().now);
});

it('is behind until it reaches the newest stored time, for 10 minutes at most', () => {
  const [little, much] = [machine(), machine()];
  little.clock.compareWith(START + 2 * MINUTE);
  assert.deepEqual([little.pass(MINUTE).behind, little.pass(MINUTE).behind], [true, false]);
  much.clock.compareWith(START + DAY);
  assert.deepEqual([much.pass(9 * MINUTE).behind, much.pass(MINUTE).behind], [true, false]);
});

it('lets nothing expire in the first hour of a machine’s own clock', () => {
  const { clock, pass } = machine({ mayStartWrong: timeSourceOf({}).mayStartWrong });
  assert.equal(clock.mayExpire(), false);
  pass(HOUR);
  assert.equal(clock.mayExpire(), true);
});

it('counts what a bare `now` skips as passed, unless it goes back', () => {
  let time = START;
  const clock = createClock(timeSourceOf({ now: () => time }), createLog('silent'));
  time += DAY;
  assert.equal(clock.read().clock.stepMs, 0);
  time -= HOUR;
  assert.equal(clock.read().clock.stepMs, -HOUR);
});
