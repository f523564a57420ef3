import { unlessFresh } from './freshness.js';
import { npm } from './run.js';

const INSTALLED = {
  stamp: 'node_modules/.installed-for',
  files: ['package-lock.json'],
  // SQLite's binding is compiled for one version of Node.
  facts: [process.versions.modules],
};

export const installIfNeeded = () =>
  unlessFresh(INSTALLED, async () => {
    console.log('Installing dependencies. The first time takes a few minutes...');
    await npm(['ci', '--include=dev']);
  });

/** For npm's `prepare`, which runs once `npm install` has done the work itself. */
export const markInstalled = () => unlessFresh(INSTALLED, async () => undefined);
