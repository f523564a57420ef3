import { markInstalled } from './install.js';
import { script } from './run.js';
import { buildWebIfStale } from './web-build.js';

// A package made from this folder or from its git URL must hold the web app.
await script(async () => {
  await markInstalled();
  await buildWebIfStale();
});
