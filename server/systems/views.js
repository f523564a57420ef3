import { alarmView, commandView, covers, isoLocal, roleMay, stateView, zonesNamedIn } from '#core';
import { calendarOf } from '../calendar.js';
import { guestCommand, guestState } from '../household/guest-views.js';

/** A system as the holder of a grant sees it. */
export function stateOf(system, now, { role, zoneIds, until }) {
  const offsetAt = calendarOf(system.timeZone);
  const state = stateView(system, { now, offsetAt });
  state.role = role;
  return role === 'guest' ? guestState(state, zoneIds, isoLocal(until, offsetAt)) : state;
}

/** Null if it is not theirs to see: other people's commands, and the plan's, are activity. */
export function commandOf(command, grant, { email }) {
  if (roleMay(grant.role, 'seeHistory')) return commandView(command);
  const isTheirs = command.by === email && zonesNamedIn(command).every((id) => covers(grant, id));
  return isTheirs ? guestCommand(commandView(command)) : null;
}

export const alarmOf = (alarm, system, { tempUnit }) =>
  alarmView(alarm, system, { offsetAt: calendarOf(system.timeZone), tempUnit });
