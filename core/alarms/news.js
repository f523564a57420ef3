import { isActive, sameCause } from './lifecycle.js';

/**
 * What one event did to the alarms, from the system that `advance` was given (null for a new one)
 * and the `effects` that it returned. An alarm that gave way to a worse one has not `ended`. One
 * that comes and goes by design, as the frost guard does, is news only the first time.
 */
export function alarmNews(before, effects) {
  const earlier = (alarm) => before?.alarms.find(({ id }) => id === alarm.id);
  const wasActive = (alarm) => earlier(alarm)?.clearedAt === null;
  const changed = effects.alarms.filter(({ evidence }) => (evidence.times ?? 1) === 1);
  const active = changed.filter(isActive);
  return {
    raised: active.filter((alarm) => !earlier(alarm) && !alarm.acknowledged),
    reopened: active.filter((alarm) => earlier(alarm) && !wasActive(alarm)),
    ended: changed.filter(
      (alarm) => wasActive(alarm) && !active.some((other) => sameCause(other, alarm)),
    ),
  };
}
