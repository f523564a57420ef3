import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { Refusal } from '#core';

export const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

const HASHED = /[.-][\da-f]{32}[.@]/;
const NOT_BUILT = 'The web app has not been built. Run "npm start" in the checkout to build it.\n';

function cachingOf(path) {
  if (HASHED.test(path)) return 'public, max-age=31536000, immutable';
  return /\.(png|ico|webmanifest)$/.test(path) ? 'public, max-age=86400' : 'no-cache';
}

/** The app's web build under `/app/`. Any address there that names no file is one of its screens. */
export async function registerWebApp(app, root) {
  const options = { config: { open: true } };
  for (const url of ['/', '/app']) app.get(url, options, (_, reply) => reply.redirect('/app/'));

  await app.register(staticFiles, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // These go by a file's time and size, which a packaged upgrade may leave the same.
    etag: false,
    lastModified: false,
    setHeaders(response, path) {
      response.setHeader('cache-control', cachingOf(path));
      response.setHeader('vary', 'accept-encoding');
    },
  });

  app.get('/app/*', options, (request, reply) => {
    const path = request.params['*'];
    if (extname(path)) {
      if (/\0|\.\./.test(path)) throw new Refusal('not_found', 'File not found');
      // So that the server's bare address also opens with no network.
      if (path === 'service-worker.js') reply.header('service-worker-allowed', '/');
      return reply.sendFile(path, root);
    }
    if (existsSync(join(root, 'index.html'))) return reply.sendFile('index.html', root);
    return reply.code(503).type('text/plain').send(NOT_BUILT);
  });
}
