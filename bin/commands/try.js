import { createInterface } from 'node:readline';
import { registerOwnUnits } from '../../server/operator.js';
import { newUnitCredentials } from '../../server/secrets.js';
import { readSettings } from '../../server/settings.js';
import { obey } from '../../unit/stand-in/console.js';
import { loadFleet } from '../../unit/stand-in/fleet.js';
import { addressLines } from './addresses.js';
import { withOwnServer } from './own-server.js';

const welcome = (settings, { url }, members) => [
  ...addressLines(settings, url),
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

export function tryOut() {
  const settings = readSettings(process.env, { HVAC_LOG_LEVEL: 'warn' });
  return withOwnServer(settings, async ({ server, relay, atStop, stopping }) => {
    const fleet = loadFleet(settings.dataDir, newUnitCredentials, console.error);
    await registerOwnUnits(server.services, fleet.members);
    const { units, stop } = fleet.start(relay);
    atStop(stop);
    for (const { link } of units) {
      link.on('status', (status, line) => status === 'connected' || console.error(line));
    }
    await Promise.race([Promise.all(units.map((unit) => unit.connected())), stopping]);
    console.log(welcome(settings, server, fleet.members).join('\n'));
    atStop(openConsole(units));
  });
}
