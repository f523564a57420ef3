import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { dirFor, serverFor } from '../support/scoped.js';

it('serves the web app compressed, cached and under a strict policy', async (t) => {
  const webRoot = await dirFor(t);
  const script = `index-${'a'.repeat(32)}.js`;
  await writeFile(join(webRoot, 'index.html'), 'the app');
  await writeFile(join(webRoot, `${script}.gz`), gzipSync('code'));
  const { anonymous } = await serverFor(t, { webRoot });
  const page = await anonymous.call('GET', '/app/systems/1');
  assert.deepEqual([page.body, page.headers.get('cache-control')], ['the app', 'no-cache']);
  assert.match(page.headers.get('content-security-policy'), /script-src 'self';/);
  const { body, headers } = await anonymous.call('GET', `/app/${script}`);
  assert.deepEqual([body, headers.get('cache-control').endsWith('immutable')], ['code', true]);
  assert.equal(
    (await fetch(anonymous.url, { redirect: 'manual' })).headers.get('location'),
    '/app/',
  );
  assert.equal((await anonymous.call('GET', '/app/gone.js')).status, 404);
});

it('gives every kind of answer its security headers', async (t) => {
  const { anonymous } = await serverFor(t);
  for (const path of [
    '/health',
    '/systems',
    '/nothing',
    '/%zz',
    `/systems/${'a'.repeat(200)}/state`,
  ]) {
    const { headers } = await anonymous.call('GET', path);
    assert.equal(headers.get('x-content-type-options'), 'nosniff', path);
    assert.match(headers.get('content-security-policy'), /default-src 'self'/, path);
  }
});
