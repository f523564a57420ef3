import { formatTemperature } from '../../temperature.js';
import { capitalised } from '../../text.js';
import { clock, listOf } from './phrases.js';

const PLAN_SOURCES = { schedule: 'The schedule', timer: 'The timer', away: 'Away' };

function whileOffline({ keepsPlan, frostGuard }) {
  if (!keepsPlan) return 'Schedules and frost alerts are paused.';
  const running = ['schedules', 'timers', 'Away', ...(frostGuard ? ['the frost guard'] : [])];
  return `If the unit has power, it goes on running ${listOf(running)}. Alerts about the rooms are paused.`;
}

function describeSilence(evidence, tempUnit, ended) {
  const { since, until, earlier = [], coldestC, coldestZone } = evidence;
  const outages = earlier.map((outage) => `from ${clock(outage.since)} to ${clock(outage.until)}`);
  return [
    ended
      ? `The unit stopped reporting at ${clock(since)}, and came back${until ? ` at ${clock(until)}` : ''}.`
      : `No report since ${clock(since)}. ${whileOffline(evidence)}`,
    outages.length > 0 && `It was also silent ${listOf(outages)}.`,
    coldestZone &&
      `The coldest last reading was ${formatTemperature(coldestC, tempUnit)} in ${coldestZone}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describePlanFailure({ source, on, targetC, reason }, tempUnit, ended) {
  const at = on && targetC != null ? ` at ${formatTemperature(targetC, tempUnit)}` : '';
  const why = reason ? ` ${capitalised(reason).replace(/\.$/, '')}.` : '';
  return `${PLAN_SOURCES[source] ?? 'The plan'} ${ended ? 'wanted' : 'wants'} this zone ${on ? 'on' : 'off'}${at}.${why}`;
}

function describeChange({ zoneName, field, from, to }, tempUnit) {
  const shown = (value) => {
    if (field === 'targetC') return formatTemperature(value, tempUnit);
    if (field === 'mode') return value ?? 'none';
    return value ? 'on' : 'off';
  };
  return `${zoneName ?? field} ${shown(to)} (was ${shown(from)})`;
}

export const SYSTEM_CODES = {
  S01: {
    severity: 'warning',
    // A power cut in winter shows only as this.
    urgent: true,
    title: 'Unit offline',
    message: describeSilence,
    nextStep: 'Check the power and the internet connection at the home.',
  },
  S02: {
    severity: 'warning',
    title: 'Unit ignores commands',
    message: ({ commands }) =>
      `The unit reports, but left ${commands} commands in a row unanswered.`,
    nextStep: 'Switch the communication unit off and on, then try again.',
  },
  S03: {
    severity: 'warning',
    title: 'Zone not following the plan',
    message: describePlanFailure,
    nextStep: 'Check the zone at the wall panel. The change is tried again until it works.',
  },
  S04: {
    severity: 'warning',
    title: 'Settings changed after a restart',
    message: ({ changes }, tempUnit) =>
      `The unit restarted and came back with ${listOf(changes.map((change) => describeChange(change, tempUnit)))}.`,
    nextStep: 'There may have been a power cut. Put the settings back, or choose new ones.',
  },
};
