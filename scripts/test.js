import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findChromium } from '../e2e/support/chromium.js';
import { sourcesIn } from './freshness.js';
import { installIfNeeded } from './install.js';
import { MOBILE, expo, fileOf, node, script } from './run.js';
import { buildWebIfStale } from './web-build.js';

// npm test [-- PART...]: every part, or those named.

function nodeTests(folders, ...flags) {
  const files = folders.flatMap(sourcesIn).filter((file) => file.endsWith('.test.js'));
  return node(['--test', '--test-reporter=spec', '--test-timeout=900000', ...flags, ...files]);
}

const PARTS = {
  async lint() {
    await node([fileOf('eslint', 'bin/eslint.js'), '--max-warnings=0', '.']);
    await node([fileOf('prettier', 'bin/prettier.cjs'), '--check', '.']);
  },

  async node() {
    await buildWebIfStale();
    await nodeTests(['core/test', 'test']);
  },

  app: () => node([fileOf('jest', 'bin/jest.js')], { cwd: MOBILE }),

  // These catch imports that only the web accepts.
  async bundles() {
    const folder = await mkdtemp(path.join(tmpdir(), 'hvac-bundles-'));
    // Hermes ships no compiler for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    await expo(['export', ...platforms, '--output-dir', folder, ...flags]).finally(() =>
      rm(folder, { recursive: true, force: true }),
    );
  },

  async browser() {
    if (findChromium()) {
      await buildWebIfStale();
      return nodeTests(['e2e'], '--test-concurrency=2');
    }
    const cause = 'no Chrome or Chromium was found. Install one, or set CHROME_PATH';
    if (process.env.CI === 'true') throw new Error(`The browser tests cannot run: ${cause}`);
    return console.log(`Skipped the browser tests: ${cause}`);
  },
};

await script(async () => {
  const asked = process.argv.slice(2);
  const names = Object.keys(PARTS);
  if (!asked.every((name) => names.includes(name))) {
    throw new Error(`The parts are: ${names.join(', ')}`);
  }
  await installIfNeeded();
  for (const name of asked.length ? asked : names) {
    console.log(`\n== ${name} ==`);
    await PARTS[name]();
  }
});
