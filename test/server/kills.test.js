import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { onBothBackends } from '../support/backends.js';
import { busyHome } from './support/busy-home.js';

const KILLS = Number(process.env.KILLS ?? 3);
const BUSY_AT_ONCE = 3;
const HOMES_PER_OWNER = 10;

onBothBackends('Being killed', { ownProcess: true }, (context) => {
  it(`loses nothing over ${KILLS} kills under load`, async () => {
    const { server } = context;
    const homes = [];
    let owner;
    for (let kill = 0; kill < KILLS; kill++) {
      // Units back off from a server that keeps dying, so a new one joins to keep up the load.
      if (kill % HOMES_PER_OWNER === 0) owner = await server.signUp();
      const home = await busyHome(server, owner);
      homes.push({ ...home, owner });
      const load = Promise.all(homes.slice(-BUSY_AT_ONCE).map((each) => each.work(each.owner)));
      await Promise.race([load, home.progress()]);
      await sleep(randomInt(400));
      await server.stop('SIGKILL');
      await load;
      await server.start();
    }
    await Promise.all(homes.map((home) => home.check()));
    assert.doesNotMatch(server.log(), /"level":"error"/);
  });
});
