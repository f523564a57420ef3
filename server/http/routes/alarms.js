import {
  PAGE_SIZE,
  alarmReportPeriod,
  alarmReportView,
  exactText,
  found,
  isActive,
  newestFirst,
  record,
} from '#core';
import { calendarOf } from '../../calendar.js';
import { activityUntil, alarmById, alarmsDuring, clearedAlarms } from '../../storage/records.js';
import { samplesIn } from '../../storage/samples.js';
import { alarmOf } from '../../systems/views.js';
import { isId } from '../access.js';

async function alarmIn(db, systemRef, id) {
  const alarm = isId(id) && (await alarmById(db, id));
  return found(alarm?.systemId === systemRef.id && alarm, 'Alarm');
}

async function firstPage(db, system) {
  const active = system.alarms.filter(isActive).sort(newestFirst);
  const history = await clearedAlarms(db, system.id);
  // One may have cleared between the two reads.
  return [...active, ...history.filter(({ id }) => !active.some((alarm) => alarm.id === id))];
}

async function acknowledge({ systems }, { session, systemRef }, alarm) {
  const { system, result } = await systems.request(systemRef, { type: 'acknowledge', alarm });
  return result.toSorted(newestFirst).map((each) => alarmOf(each, system, session.user));
}

export const ALARM_ROUTES = [
  {
    method: 'GET',
    url: '/systems/:systemId/alarms',
    summary: `Every active alarm, then ${PAGE_SIZE} of history; with \`before\`, the ${PAGE_SIZE} older than that alarm`,
    query: record({ before: exactText('before') }),
    answer: ['Alarm'],
    async handle({ db, systems }, { session, systemRef, query: { before } }) {
      const system = await systems.read(systemRef);
      const alarms = before
        ? await clearedAlarms(db, systemRef.id, (await alarmIn(db, systemRef, before)).raisedAt)
        : await firstPage(db, system);
      return alarms.map((alarm) => alarmOf(alarm, system, session.user));
    },
  },
  {
    method: 'POST',
    url: '/systems/:systemId/alarms/ack',
    summary: 'Acknowledge every active alarm',
    answer: ['Alarm'],
    handle: (services, call) => acknowledge(services, call),
  },
  {
    method: 'POST',
    url: '/alarms/:alarmId/ack',
    summary: 'Acknowledge an alarm',
    answer: 'Alarm',
    async handle(services, call) {
      const alarm = await alarmIn(services.db, call.systemRef, call.params.alarmId);
      return (await acknowledge(services, call, alarm))[0];
    },
  },
  {
    method: 'GET',
    url: '/alarms/:alarmId/report',
    summary: 'An alarm with the readings and activity before it, and the other alarms of its time',
    answer: 'AlarmReport',
    async handle({ db, systems }, { session, systemRef, params }) {
      const alarm = await alarmIn(db, systemRef, params.alarmId);
      const [samples, alarms, activity] = await Promise.all([
        samplesIn(db, systemRef.id, alarmReportPeriod(alarm)),
        alarmsDuring(db, alarm),
        activityUntil(db, systemRef.id, alarm.raisedAt),
      ]);
      const system = await systems.read(systemRef);
      const reader = { offsetAt: calendarOf(system.timeZone), tempUnit: session.user.tempUnit };
      return alarmReportView(system, alarm, { samples, alarms, activity }, reader);
    },
  },
];
