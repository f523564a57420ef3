import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { MOBILE, ROOT, expo, fileOf } from '../../scripts/run.js';
import { dirFor } from '../support/scoped.js';

it('generates an iOS project with the scene support that Xcode 27 needs', async (t) => {
  const cwd = await dirFor(t);
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
    cpSync(join(MOBILE, name), join(cwd, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(cwd, 'node_modules'), 'junction');
  const template = fileOf('expo', 'template.tgz');
  await expo(['prebuild', '--platform', 'ios', '--no-install', '--template', template], {
    cwd,
    stdio: 'ignore',
  });
  const generated = (name) => readFileSync(join(cwd, 'ios/ZoneControl', name), 'utf8');
  assert.match(generated('Info.plist'), /UIApplicationSceneManifest/);
  assert.match(generated('AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});
