import { isRecord } from '#core';
import { NotReady, refusedWith } from '../../controller/errors.js';

const byKey = (record) => Object.entries(record).sort(([a], [b]) => a.localeCompare(b));

// Old firmware lists zones that are not fitted, with no state. `number` can repeat; the key cannot.
const zonesOf = (aircon) =>
  byKey(aircon.zones)
    .filter(([key, raw]) => /^z\d\d$/.test(key) && ['open', 'close'].includes(raw?.state))
    .map(([key, raw]) => ({
      id: Number(key.slice(1)),
      name: typeof raw.name === 'string' ? raw.name.trim() : '',
      key,
      raw,
    }));

const isWhole = (aircon) => ['on', 'off'].includes(aircon?.info?.state) && isRecord(aircon.zones);

// The reply's `system` holds the home's position, a PIN and account ids. Only its error code leaves.
const systemsIn = ({ aircons, system }) =>
  byKey(isRecord(aircons) ? aircons : {})
    .filter(([, aircon]) => isWhole(aircon))
    .map(([id, aircon]) => ({
      id,
      info: aircon.info,
      zones: zonesOf(aircon),
      tabletError: system?.tspErrorCode,
    }))
    .filter(({ zones }) => zones.length > 0);

export function connect(request) {
  async function get(path, beforeSending) {
    const { status, json } = await request('GET', path, { beforeSending });
    if (status !== 200)
      throw new Error(`it answers HTTP ${status}. Check the address and the port`);
    return json;
  }

  return {
    async fetchSystems() {
      const json = (await get('/getSystemData')) ?? {};
      const systems = systemsIn(json);
      if (systems.length) return systems;
      if (json.system?.noOfAircons === 0) throw new Error('it has no air conditioner');
      throw new NotReady('it is busy, or its reply lists no air conditioner with zones');
    },

    async send(change, beforeSending) {
      const query = encodeURIComponent(JSON.stringify(change));
      const json = await get(`/setAircon?json=${query}`, beforeSending);
      // Anything else, `{}` included, is at most a promise: reading back will tell.
      if (json === false || json?.ack === false) {
        throw refusedWith(typeof json.reason === 'string' && json.reason);
      }
    },
  };
}
