// A plan is one plain value that is replaced, never edited. core/shapes.js describes it.

export const BLANK_PLAN = { version: 0, away: null, zones: {} };

export const BLANK_ZONE_PLAN = {
  schedule: { enabled: false, version: 0, week: '' },
  timer: null,
  override: null,
  beforeAway: null,
  returnAt: null,
  settledAt: null,
};

export const zonePlanOf = (plan, index) => plan.zones[index] ?? BLANK_ZONE_PLAN;

/** The plan with some fields of one zone replaced, or the same plan if they are so already. */
export function withZone(plan, index, fields) {
  const before = zonePlanOf(plan, index);
  if (Object.keys(fields).every((field) => fields[field] === before[field])) return plan;
  return { ...plan, zones: { ...plan.zones, [index]: { ...before, ...fields } } };
}

/** The same for every zone of the plan, with `fieldsOf(zonePlan, index)`. */
export function withEachZone(plan, fieldsOf) {
  let next = plan;
  for (const index in plan.zones) {
    next = withZone(next, index, fieldsOf(plan.zones[index], Number(index)));
  }
  return next;
}

export const isAway = ({ away }, now) =>
  away !== null && away.from <= now && now < (away.until ?? Infinity);

/** When a timer or an override ends: at its own time, or at a start of Away before that. */
export const endOfHold = ({ away }, hold) =>
  away && away.from > hold.since ? Math.min(hold.until, away.from) : hold.until;

/** Gives the system its next plan, under a version that no earlier one had, even before a restore. */
export function revisePlan({ system, now }, plan) {
  if (plan === system.plan) return;
  system.plan = { ...plan, version: Math.max(plan.version + 1, now) };
  for (const zone of system.zones) zone.wanted = null;
}
