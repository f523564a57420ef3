import { installIfNeeded } from './install.js';
import { script } from './run.js';
import { buildWebIfStale } from './web-build.js';

await script(async () => {
  await installIfNeeded();
  await buildWebIfStale();
});

// In this process rather than a child, so that Ctrl-C and signals reach the server itself.
process.argv.splice(2, 0, 'try');
await import('../bin/hvac-zone-control.js');
