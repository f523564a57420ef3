import { randomBytes } from 'node:crypto';

/** One run of the unit: its `boot`, and its `uptimeMs()` from a clock that never jumps. */
export function newBoot() {
  const startedAt = performance.now();
  return {
    boot: randomBytes(6).toString('hex'),
    uptimeMs: () => Math.round(performance.now() - startedAt),
  };
}
