import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import { awaitsPairing, credentialsFor, registerOwnUnits } from '../../server/operator.js';
import { readSettings } from '../../server/settings.js';
import { createDriver } from '../../unit/drivers/index.js';
import { startUnit } from '../../unit/start.js';
import { addressLines, phoneUrl } from './addresses.js';
import { readHomeUnit, saveHomeUnit } from './home-unit.js';
import { withOwnServer } from './own-server.js';

const DEFAULTS = { HVAC_SIGN_UP: 'invited', HVAC_LOG_LEVEL: 'warn', HVAC_RELAY_PORT: '0' };
const LOOPBACK = /^(127\.|localhost$|::1$)/;
const LET_PHONES_IN =
  'Only this machine can reach it. To let phones on your network in, start it with HVAC_HOST=0.0.0.0';

function homeSettings() {
  const settings = readSettings(process.env, DEFAULTS);
  // With no port for other units to dial, the relay serves this process alone.
  return settings.relayPort === 0 ? { ...settings, relayHost: '127.0.0.1' } : settings;
}

function unitFor(dataDir, typedSerial) {
  const kept = readHomeUnit(dataDir);
  const fresh = credentialsFor(typedSerial ?? kept?.serial);
  return fresh.serial === kept?.serial ? kept : fresh;
}

// In colours of its own: a light terminal would show the negative, which not every camera reads.
const qrCode = (text) =>
  renderUnicodeCompact(text, { border: 2 })
    .split('\n')
    .map((line) => styleText(['whiteBright', 'bgBlack'], line));

async function offerPairing({ services: { db, settings }, url }) {
  // Read again, as `unlink` may have replaced the code since the start.
  const { serial, pairingCode } = readHomeUnit(settings.dataDir);
  if (!(await awaitsPairing(db, serial, pairingCode))) return;
  const link = `${phoneUrl(settings, url)}/app/add?serial=${serial}&pairingCode=${pairingCode}`;
  const lines = [
    'Open it, create an account, and add this home:',
    `  serial ${serial}  pairing code ${pairingCode}`,
    `This link fills them in: ${link}`,
    ...(process.stdout.isTTY ? qrCode(link) : []),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

export async function home(options) {
  const settings = homeSettings();
  const { dataDir } = settings;
  const unit = unitFor(dataDir, options.serial);
  const { serial, secret } = unit;
  const say = console.log;
  const driver = await createDriver(options.driver, { ...options, serial, dataDir, say });

  await withOwnServer(settings, async ({ server, relay, atStop }) => {
    await registerOwnUnits(server.services, [unit]);
    saveHomeUnit(dataDir, unit);
    atStop(startUnit({ ...relay, serial, secret, driver, dataDir, say }));

    say(addressLines(settings, server.url).join('\n'));
    if (LOOPBACK.test(settings.host) && !settings.publicUrl) say(LET_PHONES_IN);
    await offerPairing(server);
    server.services.events.on(
      'announcement',
      ({ type }) => type === 'removed' && offerPairing(server),
    );
  });
}
