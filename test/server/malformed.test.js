import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { ROUTES } from '../../server/http/routes/index.js';
import { onBothBackends } from '../support/backends.js';
import { createClient } from '../support/client.js';
import { until } from '../support/wait.js';
import { fullHome } from './support/calls.js';

onBothBackends('Malformed input', {}, (context) => {
  it('answers malformed requests and reports without failing', async () => {
    const { server } = context;
    const { owner, unit, system, fill } = await fullHome(server);
    const text = fc.string({ unit: 'binary' });
    const junk = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      text,
      fc.constantFrom('zones', '\0', 'a/b'),
    );
    const routes = ROUTES.filter(
      ({ method, url }) => method !== 'DELETE' && url !== '/auth/logout',
    );
    const request = fc.asyncProperty(
      fc.constantFrom(...routes),
      junk,
      junk,
      text,
      async (route, a, b, word) => {
        const keys = Object.keys(route.body?.fields ?? {});
        const body = keys.length
          ? Object.fromEntries(keys.map((key, at) => [key, at % 2 ? a : b]))
          : a;
        const query = new URLSearchParams({ before: word, zoneId: word });
        const answer = await owner.call(
          route.method,
          `${fill(route.url)}?${query}`,
          route.method === 'GET' ? undefined : body,
        );
        assert.ok(answer.status < 500);
      },
    );
    await fc.assert(request, { seed: 7, numRuns: 400 });
    for (const path of [
      '/systems/%00/state',
      '/systems/%zz/state',
      `/systems/${'a'.repeat(300)}/state`,
      '/app/%00.js',
    ]) {
      assert.match(
        String((await createClient(server.url, owner.token).call('GET', path)).status),
        /^40[04]$/,
      );
    }
    const keys = fc.constantFrom(...Object.keys(unit.nextReport()));
    for (const [key, value] of fc.sample(fc.tuple(keys, junk), { seed: 7, numRuns: 200 })) {
      server.clock.skip(25);
      await unit.report({ [key]: value });
    }
    await unit.publish('not JSON');
    await until(
      async () => (await owner.command(system, 'power', { power: false })).status === 'confirmed',
    );
    assert.doesNotMatch(server.log(), /"level":"error"/);
  });
});
