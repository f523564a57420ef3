import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { until } from './wait.js';

export const CLI = fileURLToPath(new URL('../../bin/hvac-zone-control.js', import.meta.url));

export const makeTempDir = () => mkdtemp(join(tmpdir(), 'hvac-test-'));

export const removeDir = (dir) => rm(dir, { recursive: true, force: true, maxRetries: 3 });

// A developer's own settings must not lead a test to their own data.
const neutralEnv = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('HVAC_')));

const running = new Set();
process.once('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** A child process, with all it has printed in `stdout` and `stderr`. */
export function launch(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, { env: { ...neutralEnv(), ...env }, ...options });
  running.add(child);
  const handle = {
    child,
    stdout: '',
    stderr: '',
    exited: once(child, 'close').then(([code]) => {
      running.delete(child);
      return code;
    }),
    type: (line) => child.stdin.write(`${line}\n`),
    printed: (pattern) =>
      until(() => pattern.exec(handle.stdout + handle.stderr)).catch(() => {
        throw new Error(`${program} never printed ${pattern}:\n${handle.stdout}${handle.stderr}`);
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return handle.exited;
    },
  };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (handle[stream] += text));
  }
  return handle;
}

export const launchCli = (args, env) => launch(process.execPath, [CLI, ...args], { env });

/** Runs the command line to its end. */
export async function runCli(args, env) {
  const cli = launchCli(args, env);
  return { code: await cli.exited, stdout: cli.stdout, stderr: cli.stderr };
}
