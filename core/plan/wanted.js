import { periodAt } from '../schedule.js';
import { fitTarget } from '../temperature.js';
import { DAY, earliest } from '../time.js';
import { endOfHold, isAway, zonePlanOf } from './plan.js';
import { slotsOf } from './week.js';

const OFF = { on: false };
const ON = { on: true };

export const isCoolingMode = (mode) => mode === 'cool' || mode === 'dry';

export const sameSettings = (a, b) => a?.on === b?.on && a?.targetC === b?.targetC;

const withTarget = (settings, zone, targetC) =>
  zone.targetC === null || targetC === null
    ? settings
    : { on: settings.on, targetC: fitTarget(targetC, zone.targetRange) };

function duringAway({ heatC, coolC }, zone, mode) {
  const targetC = isCoolingMode(mode) ? coolC : heatC;
  // In auto a heating temperature would be cooled to, and a fan would run for the whole holiday.
  const holdsIt = targetC !== null && zone.targetC !== null && mode !== 'auto' && mode !== 'fan';
  return holdsIt ? withTarget(ON, zone, targetC) : OFF;
}

function duringSlot({ targetC, coolTargetC = targetC }, zone, mode) {
  return withTarget(ON, zone, isCoolingMode(mode) ? coolTargetC : targetC);
}

/** When a zone goes back to what it had before Away, as far as that is known at `now`. */
const returnTimeOf = ({ away }, { returnAt }, now) =>
  away?.until != null && away.until <= now ? away.until : returnAt;

/** The end of a timer or of Away is wanted until it has been seen. */
function oneOff(plan, zone, now) {
  const own = zonePlanOf(plan, zone.index);
  const isPending = (at) => at !== null && at <= now && at > (own.settledAt ?? 0);
  const timerEnd = own.timer && endOfHold(plan, own.timer);
  const awayEnd = own.beforeAway && returnTimeOf(plan, own, now);
  if (isPending(awayEnd)) {
    const source = timerEnd > awayEnd ? 'timer' : 'away';
    const { on, targetC } = own.beforeAway;
    return { source, settings: withTarget({ on }, zone, targetC), once: true };
  }
  return isPending(timerEnd) ? { source: 'timer', settings: OFF, once: true } : null;
}

/**
 * What the plan wants of a zone at an instant, and `until` when.
 *
 * @returns {import('../shapes.js').Wanted}
 */
export function wantedAt(plan, zone, { mode, now, offsetAt }) {
  const { timer, override, schedule } = zonePlanOf(plan, zone.index);
  if (timer && now < endOfHold(plan, timer)) {
    return { source: 'timer', settings: ON, until: endOfHold(plan, timer) };
  }
  if (override && now < endOfHold(plan, override)) {
    return { source: 'override', settings: null, until: endOfHold(plan, override) };
  }
  const { away } = plan;
  if (isAway(plan, now)) {
    return { source: 'away', settings: duringAway(away, zone, mode), until: away.until };
  }
  const awayStart = away && away.from > now ? away.from : null;
  const due = oneOff(plan, zone, now);
  if (!schedule.enabled) {
    return { source: null, settings: null, ...due, until: awayStart };
  }
  const { slot, until } = periodAt(slotsOf(schedule), now, offsetAt);
  // Between slots too the target goes back, or a tap would heat only to Away's temperature.
  const settings = slot ? duringSlot(slot, zone, mode) : { ...due?.settings, ...OFF };
  return { source: 'schedule', settings, once: due?.once, until: earliest([until, awayStart]) };
}

/** `{at, on, targetC}` of the first change that the plan makes after `wanted`, or null. */
export function nextChange(plan, zone, wanted, moment) {
  // A week with no change has none to come, but for an Away that is still far off.
  const horizon = Math.max(moment.now, wanted.until) + 8 * DAY;
  let at = wanted.until;
  while (at !== null) {
    const { settings, until } = wantedAt(plan, zone, { ...moment, now: at });
    const staysOff = settings?.on === false && wanted.settings?.on === false;
    if (settings && !staysOff && !sameSettings(settings, wanted.settings)) {
      return { at, on: settings.on, targetC: (settings.on && settings.targetC) || null };
    }
    if (at < horizon) at = until;
    else at = plan.away?.from > at ? plan.away.from : null;
  }
  return null;
}
