import assert from 'node:assert/strict';
import { test } from 'node:test';
import { liveTroubled } from './troubled-home.js';
import { liveAsTwins } from './twins.js';

for (const keepsPlans of [false, true]) {
  test(`a home whose unit keeps ${keepsPlans ? 'the' : 'no'} plan comes right after every trouble`, () => {
    for (const seed of [3, 4]) {
      const { zoneChecks, quietChecks } = liveTroubled({ seed, keepsPlans, weeks: 1 });
      assert.ok(zoneChecks > 100 && quietChecks > 20);
    }
  });
}

test('a home that is cut off across a clock change does as its connected twin', () => {
  assert.ok(liveAsTwins({ seed: 1, days: 5 }) > 50);
});
