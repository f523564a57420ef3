import { Refusal, cleanText, parse, serialField } from '#core';
import { createRelayLink } from './relay-link.js';
import { runUnit } from './unit.js';

/** Connects a driver to the relay, telling `say(line)` how it goes. Returns `stop()`. */
export function startUnit({ relayUrl, serial, secret, driver, say }) {
  const link = createRelayLink({ relayUrl, serial: parse(serialField, serial), secret });
  if (!secret) {
    throw new Refusal('setup', 'Set HVAC_UNIT_SECRET to the secret that "provision" printed');
  }
  const sayClean = (line) => say(cleanText(line));
  link.on('status', (_status, line) => sayClean(line));
  const stopUnit = runUnit({ link, driver, say: sayClean });
  link.open();
  return () => Promise.all([stopUnit(), link.close()]);
}
