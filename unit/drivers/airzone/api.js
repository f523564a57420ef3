import { NotReady, refusedWith } from '../../controller/errors.js';
import { entriesIn, recordsIn } from './shapes.js';
import { systemsOf } from './systems.js';

const PATH = '/api/v1/hvac';
const EVERY = 0;
// Recent firmware takes a mode without echoing it.
const NEED_NO_ECHO = ['systemID', 'zoneID', 'mode'];

const complaintIn = (json) =>
  entriesIn(json?.errors)
    .map(([, text]) => text)
    .join(', ');

export function connect(request) {
  let refusesEvery = false;

  async function ask(systemID) {
    const { status, json } = await request('POST', PATH, { body: { systemID, zoneID: EVERY } });
    const zones = recordsIn(json?.systems ?? json).flatMap(({ data }) => recordsIn(data));
    return { status, systems: systemsOf(zones), complaint: complaintIn(json) };
  }

  return {
    async fetchSystems(wantedId = '1') {
      let reply = refusesEvery ? null : await ask(EVERY);
      if (!reply || (reply.complaint && !reply.systems.length)) {
        reply = await ask(Number.parseInt(wantedId, 10) || 1);
        refusesEvery = reply.systems.length > 0;
      }
      const { status, systems, complaint } = reply;
      if (systems.length) return systems;
      if (complaint) throw new Error(`it answers "${complaint}". Check the address and --system`);
      throw new NotReady(`its reply lists no zones (HTTP ${status})`);
    },

    async send(body, beforeSending) {
      const { status, json } = await request('PUT', PATH, { body, beforeSending });
      const complaint = complaintIn(json);
      if (complaint) throw refusedWith(complaint);
      if (status !== 200) throw new NotReady(`it answers HTTP ${status}`);
      const [echo] = recordsIn(json?.data);
      // With no echo at all, reading back will tell.
      if (!echo) return;
      const ignored = Object.keys(body).find((key) => !(key in echo || NEED_NO_ECHO.includes(key)));
      if (ignored) throw refusedWith(`it ignored "${ignored}"`);
    },
  };
}
