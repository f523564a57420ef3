import { Refusal, cleanText, parse, serialField } from '#core';
import { planFiles } from './plan-files.js';
import { createRelayLink } from './relay-link.js';
import { runUnit } from './unit.js';

/** Connects a driver to the relay, telling `say(line)` how it goes. Returns `stop()`. */
export function startUnit({ relayUrl, serial: typed, secret, tls, driver, dataDir, say }) {
  const serial = parse(serialField, typed);
  const link = createRelayLink({ relayUrl, serial, secret, tls });
  if (!secret) {
    throw new Refusal('setup', 'Set HVAC_UNIT_SECRET to the secret that "provision" printed');
  }
  const sayClean = (line) => say(cleanText(line));
  link.on('status', (_status, line) => sayClean(line));
  const files = planFiles({ dataDir, serial, say: sayClean });
  const stopUnit = runUnit({ link, driver, files, say: sayClean });
  link.open();
  return () => Promise.all([stopUnit(), link.close()]);
}
