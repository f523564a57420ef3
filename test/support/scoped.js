import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { launchCli, makeTempDir, removeDir } from './processes.js';
import { startTestServer } from './server.js';

// Things that last as long as the test `t`.

export async function serverFor(t, options) {
  const server = await startTestServer(options);
  t.after(server.close);
  return server;
}

export async function dirFor(t) {
  const dir = await makeTempDir();
  t.after(() => removeDir(dir));
  return dir;
}

export function cliFor(t, args, env) {
  const cli = launchCli(args, env);
  t.after(() => cli.stop('SIGKILL'));
  return cli;
}

/** The paths of a self-signed certificate for the loopback address, and of its key. */
export async function certificateFor(t) {
  const dir = await dirFor(t);
  const [cert, key] = [join(dir, 'cert.pem'), join(dir, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], { stdio: 'pipe' });
  return { cert, key };
}
