import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDriver } from '../../../unit/drivers/index.js';
import { makeTempDir, removeDir } from '../processes.js';

export const SERIAL = 'UNIT00000001';

// Patience stays long, so that a slow machine is never taken for a controller that refuses.
const QUICK = { poll: 1, retry: 1, patience: 20_000 };

/** For tests in which the controller never comes round. */
export const IMPATIENT = { pace: { patience: 0 } };

/** A driver on a `starting` fake, both ending with the test. `restart` keeps what is on disk. */
export async function drive(t, starting, options) {
  const fake = await starting;
  const dataDir = await makeTempDir();
  t.after(() => Promise.all([fake.close(), removeDir(dataDir)]));
  const rig = {
    fake,
    dataDir,
    notes: [],
    restart(changes) {
      const own = { ...options, ...changes };
      rig.driver = createDriver(fake.driver, {
        controller: fake.url,
        serial: SERIAL,
        dataDir,
        say: (line) => rig.notes.push(line),
        ...own,
        pace: { ...QUICK, ...own.pace },
      });
    },
    /** Never a reused reading. */
    async read() {
      const asked = fake.requests.length;
      for (;;) {
        const reading = await rig.driver.read();
        if (fake.requests.length > asked) return reading;
        await sleep(1);
      }
    },
    /** Resolves to the reading that would go with the answer. */
    async write(set, checkInTime = () => undefined) {
      await rig.driver.write(set, { checkInTime });
      return rig.driver.read();
    },
    refuses: (set, message) => assert.rejects(rig.write(set), { name: 'Refusal', message }),
  };
  rig.restart();
  return rig;
}

/** One field of every zone. */
export const each = ({ zones }, field) => zones.map((zone) => zone[field]);

export const inZone = (index, change) => ({ zones: [{ index, ...change }] });
