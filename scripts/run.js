import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = path.join(ROOT, 'mobile');

/** Runs a program on this terminal, and throws if it fails. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0)
    throw new Error(
      `${[program, ...args]
        .map((word) => path.basename(word))
        .slice(0, 3)
        .join(' ')} failed (${signal ?? code})`,
    );
}

export const node = (args, options) => run(process.execPath, args, options);

export const npm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });

/** The path of a file in an installed package, whether or not the package exports it. */
export const fileOf = (name, file) =>
  path.join(
    path.dirname(createRequire(path.join(MOBILE, 'index.js')).resolve(`${name}/package.json`)),
    file,
  );

// Without these, Expo's tools call outside hosts.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1' };

export const expo = (args, { env, ...options } = {}) =>
  node([fileOf('expo', 'bin/cli'), ...args], {
    cwd: MOBILE,
    env: { ...EXPO_ENV, ...env },
    ...options,
  });

/** A script's body: a failure ends it with one line and exit code 1. */
export const script = (body) =>
  body().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
