import { isIPv6 } from 'node:net';
import { setupProblem } from './errors.js';

const ANY_ADDRESS = { '0.0.0.0': '127.0.0.1', '::': '::1' };

/** Runs `listen`, and turns its failure into a line that names the setting to change. */
export async function listening(listen, { host, port }, portSetting) {
  try {
    await listen();
  } catch (error) {
    if (!error.syscall) throw error;
    throw setupProblem(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set ${portSetting} to another port`
        : `Cannot listen on ${host} port ${port} (${error.code}). Check HVAC_HOST and ${portSetting}`,
    );
  }
}

/** The address at which this machine reaches a listening server. */
export function urlOfServer(server, scheme, { host, tls }) {
  const name = ANY_ADDRESS[host] ?? host;
  return `${scheme}${tls ? 's' : ''}://${isIPv6(name) ? `[${name}]` : name}:${server.address().port}`;
}
