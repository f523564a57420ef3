import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Gives the web build in `folder` a service worker that keeps its files, and nothing else. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['index.html', '_expo/**/*.js', '**/*.woff2'],
    modifyURLPrefix: { '': '/app/' },
    // Their names hold a hash, so the copy that the page has just fetched will do.
    dontCacheBustURLsMatching: /\.(js|woff2)$/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/app/index.html',
    navigateFallbackAllowlist: [/^\/(app(\/[^.?]*)?)?(\?|$)/],
    importScripts: ['skip-worker-for-api.js'],
    // The app is one script, so an open page needs nothing more from the version before.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
