import { isUrgent } from '@hvac-zone-control/core';
import { localNotices } from './localNotices';

// The open app and the background check each have a channel, and can run at the same time.
let announcing = Promise.resolve();

const markOf = (alarm) => alarm.sequence ?? Date.parse(alarm.raisedAt);

// A phone that meets a system for the first time is told only what is still wrong.
const isNew = (alarm, mark) =>
  !alarm.acknowledged && (mark === undefined ? !alarm.clearedAt : markOf(alarm) > mark);

/** Whether ntfy has announced an alarm, or is about to. Where that is in doubt, this app speaks up. */
const isInFeed = (alarm, { level, feed }) =>
  (level === 'all' || isUrgent(alarm)) &&
  (feed.connected || Date.parse(feed.lastSuccessAt) >= Date.parse(alarm.raisedAt));

/**
 * The local PushChannel: it finds new alarms by asking the server, and announces each once.
 * `announced` stores, per system, the time of the newest alarm that this phone has dealt with.
 * `settings()` gives `{tempUnit, enabled, feedId}`: `enabled` is the notification switch, and
 * `feedId` names the feed that the ntfy app on this phone is subscribed to.
 */
export function createLocalPushChannel({ client, notifications, announced, settings }) {
  const handlers = new Set();
  let injectedPermission = null;
  let checking = Promise.resolve();

  const permission = async () => injectedPermission ?? notifications.permission();

  /** The account's alert settings if their feed rings on this phone, or else null. */
  async function alertsOnThisPhone() {
    const { feedId } = settings();
    if (!feedId) return null;
    const alerts = await client.getAlerts().catch(() => null);
    return alerts?.feed?.id === feedId ? alerts : null;
  }

  async function announce(alarms, alerts) {
    const { tempUnit, enabled } = settings();
    for (const notice of localNotices(alarms, tempUnit)) {
      handlers.forEach((handler) => handler(notice));
    }
    if (!enabled || (await permission()) !== 'granted') return;
    const unheard = alarms.filter((alarm) => !alerts || !isInFeed(alarm, alerts));
    await Promise.allSettled(
      localNotices(unheard, tempUnit).map((notice) => notifications.show(notice)),
    );
  }

  async function announceNew(lists, alerts) {
    const marks = (await announced.read()) ?? {};
    const news = lists.flatMap(({ system, alarms }) =>
      alarms
        .filter((alarm) => isNew(alarm, marks[system.id]))
        .map((alarm) => ({ ...alarm, systemName: system.name })),
    );
    for (const { system, alarms } of lists) {
      const last = system.lastAlarmAt ? Date.parse(system.lastAlarmAt) : 0;
      marks[system.id] = Math.max(marks[system.id] ?? 0, last, ...alarms.map(markOf));
    }
    await announce(news, alerts);
    await announced.write(marks);
  }

  const listOf = async (system) => ({
    system,
    alarms: system.lastAlarmAt ? await client.listAlarms(system.id) : [],
  });

  async function check(systems) {
    const marks = (await announced.read()) ?? {};
    const due = systems.filter(
      ({ id, lastAlarmAt }) => !(id in marks) || Date.parse(lastAlarmAt) > marks[id],
    );
    if (!due.length) return;
    const [alerts, ...lists] = await Promise.all([alertsOnThisPhone(), ...due.map(listOf)]);
    announcing = announcing.catch(() => undefined).then(() => announceNew(lists, alerts));
    await announcing;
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

    injectAlarm: (alarm, systemName) => announce([{ ...alarm, systemName }]),

    injectPermission(next) {
      injectedPermission = next;
    },
  };
}
