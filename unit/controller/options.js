import { MAX_ZONES, Refusal, isPrivateHost } from '#core';

const badOption = (message) => new Refusal('setup', message);

/** `--controller` as an origin. The scheme and the usual `port` may be left out. */
export function controllerAddress(typed = '', port) {
  const full = typed.includes('://') ? typed : `http://${typed}`;
  const url = URL.canParse(full) ? new URL(full) : null;
  if (url?.protocol !== 'http:') {
    throw badOption(`Give --controller as an address such as http://192.168.1.40:${port}`);
  }
  if (!isPrivateHost(url.hostname)) {
    throw badOption(
      `${url.hostname} is not on a private network. Give the controller’s local IP address or .local name`,
    );
  }
  // A URL forgets port 80 even where it was typed.
  return `http://${url.hostname}:${url.port || (/:80(\/|$)/.test(full) ? 80 : port)}`;
}

/** `--zones` as the controller's zone numbers, rising, or null if it was not given. */
export function chosenZones(typed) {
  if (typed === undefined) return null;
  const ids = new Set();
  for (const part of typed.split(',')) {
    const [, first, last = first] = /^\s*([1-9]\d?)(?:-([1-9]\d?))?\s*$/.exec(part) ?? [];
    if (!first || Number(last) < Number(first)) {
      throw badOption('Give --zones as the controller’s zone numbers, such as 1-6,9,10');
    }
    for (let id = Number(first); id <= Number(last); id++) ids.add(id);
  }
  if (ids.size > MAX_ZONES) throw badOption(`Give --zones at most ${MAX_ZONES} zones`);
  return [...ids].sort((a, b) => a - b);
}
