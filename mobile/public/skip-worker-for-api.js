// Part of the service worker. Where the browser can, a command does not wait for the worker to wake.
self.addEventListener('install', (event) => {
  const pages = ['/', '/app', '/app/*'].map((urlPattern) => ({ urlPattern }));
  event.addRoutes?.({ condition: { not: { or: pages } }, source: 'network' });
});
