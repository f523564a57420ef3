import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outletIdOf, systemIdOf, zoneIdOf } from '../index.js';

test('a zone’s and an outlet’s id lead back to their system', () => {
  const zoneId = zoneIdOf('a_b', 3);
  assert.deepEqual([zoneId, outletIdOf(zoneId, 2)].map(systemIdOf), ['a_b', 'a_b']);
});
