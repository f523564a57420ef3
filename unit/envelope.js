import { randomBytes } from 'node:crypto';

/** One run of the unit: its `boot`, its uptime, and the numbering of its reports. */
export function createEnvelope() {
  const boot = randomBytes(6).toString('hex');
  const startedAt = performance.now();
  let seq = 0;
  const clock = () => ({ boot, uptimeMs: Math.round(performance.now() - startedAt) });
  return {
    clock,
    reportOf: (reading, result) => ({ v: 1, ...clock(), seq: ++seq, ...reading, result }),
  };
}
