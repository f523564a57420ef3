import { outletIdOf } from './ids.js';

const EVERYONE = ['owner', 'member', 'guest'];
const RESIDENTS = ['owner', 'member'];
const OWNER = ['owner'];

export const TOKEN_ACCESS = ['read', 'control'];
const CONTROL = ['control'];

/**
 * Who may do what: the one table that routes, sockets, alerts and the app all ask. An API token needs
 * both its kind in `tokens` and its account's role in `roles`. `seenWith` is the action that shows the
 * thing which this one changes.
 */
export const ACTIONS = {
  /** A guest sees and controls only the zones chosen for them. */
  seeSystem: { roles: EVERYONE, tokens: TOKEN_ACCESS },
  /** A zone's switch, target, outlets and timer. */
  controlZones: { roles: EVERYONE, tokens: CONTROL, seenWith: 'seeSystem' },
  /** Power, mode, fan coil, valves, and returning a zone to its plan. */
  controlSystem: { roles: RESIDENTS, tokens: CONTROL, seenWith: 'seeSystem' },
  rename: { roles: RESIDENTS, tokens: CONTROL, seenWith: 'seeSystem' },
  /** Schedules and Away. */
  seePlan: { roles: RESIDENTS, tokens: TOKEN_ACCESS },
  editPlan: { roles: RESIDENTS, tokens: CONTROL, seenWith: 'seePlan' },
  seePresets: { roles: RESIDENTS, tokens: TOKEN_ACCESS },
  editPresets: { roles: RESIDENTS, tokens: CONTROL, seenWith: 'seePresets' },
  /** Temperatures, run time and activity. */
  seeHistory: { roles: RESIDENTS, tokens: TOKEN_ACCESS },
  seeAlarms: { roles: RESIDENTS, tokens: TOKEN_ACCESS },
  acknowledge: { roles: RESIDENTS, tokens: CONTROL, seenWith: 'seeAlarms' },
  seePeople: { roles: RESIDENTS, tokens: [] },
  managePeople: { roles: OWNER, tokens: [], seenWith: 'seePeople' },
  leave: { roles: ['member', 'guest'], tokens: [], seenWith: 'seeSystem' },
  /** The time zone and the frost guard. */
  configure: { roles: OWNER, tokens: [], seenWith: 'seeSystem' },
  removeSystem: { roles: OWNER, tokens: [], seenWith: 'seeSystem' },
  /** About no system, so it takes no role: the profile, alerts, tokens, pairing and joining. */
  manageAccount: { tokens: [] },
};

export const roleMay = (role, action) => ACTIONS[action].roles.includes(role);

export const tokenMay = (access, action) => ACTIONS[action].tokens.includes(access);

/** For the app. A state with no `role` is from 1.0.0, where only owners saw a system. */
export const allows = (state, action) => roleMay(state.role ?? 'owner', action);

/** The action that a parsed command amounts to. */
export function actionOfCommand({ kind, payload }) {
  const goesFurther = (change) => change.valveOpen !== undefined || change.followSchedule;
  return kind === 'zones' && !payload.zones.some(goesFurther) ? 'controlZones' : 'controlSystem';
}

export const zonesNamedIn = ({ payload }) =>
  (payload.zones ?? [payload]).flatMap(({ zoneId }) => zoneId ?? []);

/** Whether a person's zones, null for all, take in a zone or one of its outlets. */
export const covers = ({ zoneIds }, id) =>
  zoneIds === null ||
  zoneIds.some((zoneId) => id === zoneId || id.startsWith(outletIdOf(zoneId, '')));
