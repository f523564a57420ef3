import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { unlessFresh } from './freshness.js';
import { ROOT, npm } from './run.js';

const INSTALLED = { stamp: 'node_modules/.installed-for', files: ['package-lock.json'] };
const LOAD_BINARIES = "require('better-sqlite3')(':memory:'); require('@node-rs/argon2')";

function hasEveryPackage() {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
  return Object.entries(packages).every(
    ([folder, { optional, devOptional }]) =>
      optional || devOptional || existsSync(path.join(ROOT, folder, 'package.json')),
  );
}

// In a process of its own, as a binary that was built for another Node can crash the one loading it.
const binariesLoad = () =>
  spawnSync(process.execPath, ['--eval', LOAD_BINARIES], { cwd: ROOT }).status === 0;

/** Installs if the lock has changed, or if what was installed does not work. */
export function installIfNeeded() {
  if (!hasEveryPackage() || !binariesLoad()) {
    rmSync(path.join(ROOT, INSTALLED.stamp), { force: true });
  }
  return unlessFresh(INSTALLED, async () => {
    console.log('Installing dependencies. The first time takes a few minutes...');
    await npm(['ci', '--include=dev', '--include=optional']);
    if (binariesLoad()) return;
    throw new Error(
      'npm did not build SQLite, as when its ignore-scripts setting is on. ' +
        'Run: npm rebuild better-sqlite3 --ignore-scripts=false',
    );
  });
}

/** For npm's `prepare`, which runs once `npm install` has done the work itself. */
export const markInstalled = () => unlessFresh(INSTALLED, async () => undefined);
