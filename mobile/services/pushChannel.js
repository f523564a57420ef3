import { describeAlarm } from '@hvac-zone-control/core';
import { placeOf } from '../helpers/alarmText';

const MOST_SEPARATE_NOTICES = 3;

function noticeOf({ alarm, systemName }, tempUnit) {
  const { title, message } = describeAlarm(alarm, tempUnit);
  return {
    title: `${title} (${alarm.code})`,
    body: `${placeOf(alarm, systemName)}: ${message}${alarm.clearedAt ? ' It has since cleared.' : ''}`,
    severity: alarm.severity,
    data: { alarmId: alarm.id, systemId: alarm.systemId },
  };
}

const summaryOf = (news) => ({
  title: `${news.length} new alarms`,
  body: `At ${[...new Set(news.map(({ systemName }) => systemName))].join(', ')}.`,
  severity: news.some(({ alarm }) => alarm.severity === 'fault') ? 'fault' : 'warning',
  data: {},
});

/**
 * The local PushChannel: it finds new alarms by asking the server, and announces each once.
 * `announced` stores, per system, the time of the newest alarm that this phone has dealt with.
 * `settings()` gives `{tempUnit, enabled}`, where `enabled` is the notification switch.
 */
export function createLocalPushChannel({ client, notifications, announced, settings }) {
  const handlers = new Set();
  let injectedPermission = null;
  let checking = Promise.resolve();

  const permission = async () => injectedPermission ?? notifications.permission();

  async function announce(news) {
    const { tempUnit, enabled } = settings();
    const notices =
      news.length > MOST_SEPARATE_NOTICES
        ? [summaryOf(news)]
        : news.map((item) => noticeOf(item, tempUnit));
    for (const notice of notices) handlers.forEach((handler) => handler(notice));
    if (!enabled || (await permission()) !== 'granted') return;
    await Promise.allSettled(notices.map((notice) => notifications.show(notice)));
  }

  async function newsOf(system, mark) {
    if (!system.lastAlarmAt) return { systemId: system.id, mark: 0, news: [] };
    const alarms = await client.listAlarms(system.id);
    const raised = (alarm) => Date.parse(alarm.raisedAt);
    // A phone that meets a system for the first time is told only what is still wrong.
    const isNew = (alarm) => (mark === undefined ? !alarm.clearedAt : raised(alarm) > mark);
    return {
      systemId: system.id,
      mark: Math.max(Date.parse(system.lastAlarmAt), ...alarms.map(raised)),
      news: alarms
        .filter((alarm) => isNew(alarm) && !alarm.acknowledged)
        .map((alarm) => ({ alarm, systemName: system.name })),
    };
  }

  async function check(systems) {
    const marks = (await announced.read()) ?? {};
    const due = systems.filter(
      ({ id, lastAlarmAt }) => !(id in marks) || Date.parse(lastAlarmAt) > marks[id],
    );
    if (!due.length) return;
    const results = await Promise.all(due.map((system) => newsOf(system, marks[system.id])));
    for (const { systemId, mark } of results) marks[systemId] = mark;
    await announce(results.flatMap(({ news }) => news));
    await announced.write(marks);
  }

  return {
    permission,

    /** Asks for permission if it may. Gives a token, or null without permission. */
    async register() {
      const before = await permission();
      const after = before === 'undetermined' ? await notifications.request() : before;
      return after === 'granted' ? `local-${Date.now().toString(36)}` : null;
    },

    /** `handler` gets each notice, whatever the permission. Returns the way to stop. */
    onAlarm(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    /** Fetches the alarms of each of `systems()` that has raised one since the last poll. */
    poll(systems) {
      checking = checking.catch(() => undefined).then(() => check(systems()));
      return checking;
    },

    injectAlarm: (alarm, systemName) => announce([{ alarm, systemName }]),

    injectPermission(next) {
      injectedPermission = next;
    },
  };
}
