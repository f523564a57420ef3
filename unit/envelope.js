import { newBoot } from './boot.js';

/** Makes reports of readings, as a unit that keeps no plan sends them. */
export function createEnvelope() {
  const { boot, uptimeMs } = newBoot();
  let seq = 0;
  const clock = () => ({ boot, uptimeMs: uptimeMs() });
  return {
    clock,
    reportOf: (reading, result) => ({ v: 1, ...clock(), seq: ++seq, ...reading, result }),
  };
}
