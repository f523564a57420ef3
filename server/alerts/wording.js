import { alarmFacts, countOf, groupAlarms, isActive, isUrgent } from '#core';
import { calendarOf } from '../calendar.js';
import { digestOf } from '../secrets.js';
import { gravestFirst, newNotice, rankOf } from './notice.js';

const MOST_IN_FULL = 5;
const MOST_BY_CODE = 64;

const KINDS = ['raised', 'reminder', 'ended'];

const DAY_AND_CLOCK = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'UTC',
});

/** Such as "6 Jan, 21:05", as the home's clock showed it. */
const homeTime = (isoLocalTime) => DAY_AND_CLOCK.format(new Date(`${isoLocalTime.slice(0, 16)}Z`));

/** One group for each code and kind of news: what goes on before what is over, the gravest first. */
function groupsOf(entries, system, tempUnit) {
  const offsetAt = calendarOf(system.timeZone);
  const groups = KINDS.flatMap((kind) => {
    const alarms = entries
      .filter(({ untold }) => untold === kind)
      .map(({ alarm }) => alarmFacts(alarm, system, offsetAt))
      .sort(gravestFirst);
    return groupAlarms(alarms, tempUnit).map((group) => {
      const [first] = group.alarms;
      return { ...group, kind, first, active: isActive(first) };
    });
  });
  return groups.sort((a, b) => b.active - a.active || gravestFirst(a.first, b.first));
}

function headingOf({ kind, active, title, code, zones }) {
  const what = `${title} (${code})${zones ? ` in ${zones}` : ''}`;
  if (!active) return `Ended: ${what}`;
  return kind === 'reminder' ? `Still active: ${what}` : what;
}

function detailsOf({ active, message, nextStep, first: { raisedAt, clearedAt } }) {
  return active
    ? `${message}\n${nextStep}\nSince ${homeTime(raisedAt)}, home time.`
    : `${message}\nFrom ${homeTime(raisedAt)} to ${homeTime(clearedAt)}, home time.`;
}

function listOfGroups(groups, leftOut) {
  const paragraphs = groups
    .slice(0, MOST_IN_FULL)
    .map((group) => `${headingOf(group)}\n${detailsOf(group)}`);
  const codes = groups.slice(MOST_IN_FULL, MOST_IN_FULL + MOST_BY_CODE).map(({ code }) => code);
  const unnamed = groups.length - paragraphs.length - codes.length + leftOut;
  if (codes.length) paragraphs.push(`Also: ${codes.join(', ')}.`);
  if (unnamed) paragraphs.push(`The app has ${countOf(unnamed, 'more alarm')}.`);
  return paragraphs.join('\n\n');
}

function textOf(groups, systemName, { leftOut, isSummary }) {
  const others = groups.length - 1 + leftOut;
  const heading = `${systemName} · ${headingOf(groups[0])}`;
  if (others === 0) return { title: heading, message: detailsOf(groups[0]) };
  return {
    title: `${heading}, and ${others} more${isSummary ? ' in the last hour' : ''}`,
    message: listOfGroups(groups, leftOut),
  };
}

function toneOf(groups) {
  if (groups.some(({ urgent, active }) => urgent && active)) return 'urgent';
  return groups.every(({ kind }) => kind === 'ended') ? 'quiet' : 'normal';
}

/** What one person is told of a batch that `pace` gave, or null if it has nothing at their level. */
export function noticeOf(batch, system, { tempUnit, level }, now) {
  const entries = batch.entries.filter(({ alarm }) => level === 'all' || isUrgent(alarm));
  if (entries.length === 0) return null;
  const alarms = entries.map(({ alarm }) => alarm);
  const groups = groupsOf(entries, system, tempUnit);
  const alarmIds = alarms.map(({ id }) => id).sort();
  return newNotice(now, {
    systemId: system.id,
    ...textOf(groups, system.name, batch),
    tone: toneOf(groups),
    rank: rankOf(alarms),
    path: `/app/alarms?${new URLSearchParams({ systemId: system.id, alarmId: groups[0].id })}`,
    thread: digestOf(alarmIds.join()).slice(0, 32),
  });
}
