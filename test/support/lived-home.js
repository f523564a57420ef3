import { DAY, MINUTE, minutesOfClock } from '#core';

/**
 * A paired raw unit whose story starts at the next day's `utcTime`. `live(minutes, change, ...details)`
 * changes its equipment, and lets the minutes pass on the server's clock with a report in each.
 */
export async function startLivedHome(server, { utcTime = '06:00', ...options } = {}) {
  const { clock } = server;
  const owner = await server.signUp();
  const unit = await server.rawUnit({ autoAnswer: true, ...options });
  clock.skip(DAY - (clock.now() % DAY) + minutesOfClock(utcTime) * MINUTE);
  const system = await owner.pair(unit, { timeZone: options.timeZone });

  async function report() {
    const { revision } = await owner.state(system);
    const sentAt = clock.now();
    await unit.report();
    await owner.stateWhen(
      system,
      (state) => state.revision > revision && Date.parse(state.lastSeenAt) >= sentAt,
    );
  }

  async function live(minutes, change = (same) => same, ...details) {
    unit.equipment = change(unit.equipment, ...details);
    await report();
    for (let left = minutes; left > 0; left--) {
      // To the next whole minute, so that the time which the test itself takes does not add up.
      clock.skip(MINUTE - (clock.now() % MINUTE));
      await report();
    }
  }

  return { owner, unit, system, live };
}
