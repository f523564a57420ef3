import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { it } from 'node:test';
import { newNotice } from '../../../server/alerts/notice.js';
import { subscribe } from '../../support/feed.js';
import { serverFor } from '../../support/scoped.js';

// Together far more than the buffers of a connection hold.
const BACKLOG = 400;
const LONG = { title: 'Long', message: 'x'.repeat(50_000) };

it('holds nobody up for a feed’s reader that has stalled, and loses it nothing', async (t) => {
  const server = await serverFor(t);
  const { owner, unit } = await server.home({ raw: true });
  const feed = await subscribe(owner);
  const { db, alerts, now } = server.services;
  await db.transaction(async (tx) => {
    for (let count = 0; count < BACKLOG; count++) {
      await alerts.feed.enqueue(tx, owner.user.id, newNotice(now(), LONG));
    }
  });
  const [stalled] = await once(http.get(`${server.url}/${feed.topic}/json?poll=1`), 'response');
  await unit.report({ faults: [{ code: 'E03' }] });
  await feed.next(/E03/);
  assert.equal((await text(stalled)).trim().split('\n').length, BACKLOG + 1);
});
