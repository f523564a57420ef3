import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { registerUnits } from '../../server/operator.js';
import { newUnitCredentials } from '../../server/secrets.js';
import { startServer } from '../../server/server.js';
import { readSettings } from '../../server/settings.js';
import { obey } from '../../unit/stand-in/console.js';
import { loadFleet } from '../../unit/stand-in/fleet.js';
import { stopRequested } from './signals.js';

function networkUrls({ host }, url) {
  if (host !== '0.0.0.0' && host !== '::') return [];
  const { protocol, port } = new URL(url);
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `${protocol}//${address}:${port}`);
}

const welcome = (settings, { url }, members) => [
  `Hvac Zone Control is running at ${url}`,
  ...networkUrls(settings, url).map((each) => `On your network it is at ${each}`),
  '',
  'Open it, create an account, and add these stand-in units:',
  ...members.map(
    ({ type, serial, pairingCode }, at) =>
      `  ${at + 1}  ${type.padEnd(10)}  serial ${serial}  pairing code ${pairingCode}`,
  ),
  '',
  'Type "help" to see how to raise a fault or unplug a unit. Ctrl-C stops.',
];

function openConsole(units) {
  const lines = createInterface({ input: process.stdin, terminal: false });
  lines.on('line', (line) => console.log(obey(units, line)));
  lines.on('error', (error) => console.error(`Typed lines cannot be read: ${error.message}`));
  return () => {
    lines.close();
    process.stdin.destroy();
  };
}

export async function tryOut() {
  const stopping = stopRequested();
  const settings = readSettings(process.env, { HVAC_LOG_LEVEL: 'warn' });
  const server = await startServer(settings, { logDestination: process.stderr });
  const closers = [server.stop];
  try {
    const fleet = loadFleet(settings.dataDir, newUnitCredentials, console.error);
    await registerUnits(server.services, fleet.members);
    // The embedded relay is this very process, reached by an address that its certificate lacks.
    const tls = { rejectUnauthorized: Boolean(settings.brokerUrl) };
    const { units, stop } = fleet.start({ relayUrl: server.relayUrl, tls });
    closers.push(stop);
    for (const { link } of units) {
      link.on('status', (status, line) => status === 'connected' || console.error(line));
    }
    await Promise.race([Promise.all(units.map((unit) => unit.connected())), stopping]);
    console.log(welcome(settings, server, fleet.members).join('\n'));
    closers.push(openConsole(units));
    await stopping;
  } finally {
    for (const close of closers.reverse()) await close();
  }
}
