import { capitalised } from '@hvac-zone-control/core';
import { dayAndClock } from './timeText';

export const ROLE_NOTES = {
  member:
    'A member controls everything, edits schedules and gets alerts. Only the owner invites people or removes the system.',
  guest: 'A guest sees only the chosen zones, and changes their switch, target, outlets and timer.',
};

/** Such as "Guest · Study, Bedroom · until Sun 11:00". */
export function grantText({ role, zoneIds, until }, { zones, timeZone }, now) {
  const names = zones.filter(({ id }) => zoneIds?.includes(id)).map(({ name }) => name);
  return [
    capitalised(role),
    names.join(', '),
    until && `until ${dayAndClock(until, now, timeZone)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const inGroups = (code) => code.match(/.{1,4}/g).join('-');
