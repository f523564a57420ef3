// Converts a system of the first release, whose zones each held their part of the plan.

const weekOf = (slots) =>
  slots
    .map(({ weekday, start, end, targetC }) => `${weekday} ${start} ${end} ${targetC}`)
    .join(',');

function zonePlanOf({ schedule, timerUntil, overrideUntil, owed }, seenAt) {
  const holdUntil = (until) =>
    until ? { since: Math.min(seenAt, until), until, clockId: null } : null;
  // A timer that has ended still wants its zone switched off.
  const timerEnd = timerUntil ?? (owed?.source === 'timer' ? seenAt : null);
  return {
    schedule: {
      enabled: schedule.enabled,
      version: schedule.version,
      week: weekOf(schedule.slots),
    },
    timer: holdUntil(timerEnd),
    override: timerUntil ? null : holdUntil(overrideUntil),
    beforeAway: null,
    returnAt: null,
    settledAt: null,
  };
}

function handChangeOf({ index, on, targetC }, { intents, createdAt }) {
  const intent = intents.find(({ zone }) => zone === index);
  if (intent?.field === 'resume') return [{ index, on, targetC, resume: true }];
  if (intent)
    return [{ index, on, targetC, timerUntil: intent.until ?? createdAt + intent.value * 60_000 }];
  return on === undefined && targetC === undefined ? [] : [{ index, on, targetC }];
}

function openCommand(command) {
  const { intents, ...kept } = command;
  const zones = command.source === 'app' ? (command.set.zones ?? []) : [];
  return { ...kept, byHand: zones.flatMap((zone) => handChangeOf(zone, command)), notes: intents };
}

const timedOutCommand = ({ id, set, until }) => ({
  id,
  source: id.split('_')[0],
  deadline: until - 120_000,
  set,
  byHand: [],
});

export function withPlan({ lapsed, ...system }) {
  const { link, zones } = system;
  return {
    ...system,
    frostGuard: null,
    link: { ...link, pastBoots: [], slowSince: null, clockId: null, clockStepMs: 0, keeper: null },
    zones: zones.map(({ schedule, edgeAt, overrideUntil, timerUntil, owed, ...zone }) => ({
      ...zone,
      heldOpen: false,
      wanted: null,
    })),
    commands: system.commands.map(openCommand),
    timedOut: lapsed.map(timedOutCommand),
    plan: {
      version: 0,
      away: null,
      zones: Object.fromEntries(zones.map((zone) => [zone.index, zonePlanOf(zone, link.seenAt)])),
    },
    retries: [],
    guard: null,
    restartChanges: [],
    activityCount: 0,
  };
}
