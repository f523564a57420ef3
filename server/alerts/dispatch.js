import { alarmNews } from '#core';
import { Unavailable } from '../errors.js';
import { logFailure } from '../jobs.js';
import { alertLevelOf } from '../storage/alerts/levels.js';
import * as outbox from '../storage/alerts/outbox.js';
import { systemById } from '../storage/systems.js';
import { audienceOf } from './audience.js';
import { rankOf } from './notice.js';
import { pace } from './pacing.js';
import { noticeOf } from './wording.js';

// Commands wait for the same database, so a transaction is kept short.
const SYSTEMS_AT_ONCE = 16;

/** What goes into an alarm's own commit, so that no kill can come between the two. */
export function outboxWrites({ system, before, effects }) {
  if (effects.alarms.length === 0) return [];
  const news = alarmNews(before, effects);
  const alarms = Object.values(news).flat();
  return alarms.length ? [outbox.outboxWrite(system.id, rankOf(alarms), news)] : [];
}

/** The job that turns the outbox into notices, and gives them to the channels in the same commit. */
export function dispatchJob({ db, now, clock, log }, channels) {
  async function tell(tx, system, batch) {
    for (const { id, tempUnit } of await audienceOf(tx, system.id, now())) {
      const level = await alertLevelOf(tx, id);
      const notice = noticeOf(batch, system, { tempUnit, level }, now());
      if (!notice) continue;
      for (const channel of channels) await channel.enqueue(tx, id, notice);
    }
  }

  async function dispatch(tx, systemId) {
    const news = await outbox.takeNews(tx, systemId);
    const system = await systemById(tx, systemId);
    if (!system) return outbox.deleteAlertState(tx, systemId);
    const stored = await outbox.alertStateOf(tx, systemId);
    const { batch, ...next } = pace(stored, { news, system, ...clock.read() });
    if (batch) await tell(tx, system, batch);
    return outbox.saveAlertState(tx, systemId, next);
  }

  /** A system that cannot be read would otherwise stay first in line, and silence all the others. */
  function passOver(tx, systemId, error) {
    if (error instanceof Unavailable) throw error;
    logFailure(log, `make the notices of system ${systemId}`, error);
    return outbox.deleteAlertState(tx, systemId);
  }

  async function run() {
    const systemIds = await outbox.systemsToAlert(db, now(), SYSTEMS_AT_ONCE);
    if (systemIds.length === 0) return false;
    await outbox.alertsTransaction(db, async (tx) => {
      for (const systemId of systemIds) {
        await dispatch(tx, systemId).catch((error) => passOver(tx, systemId, error));
      }
    });
    return true;
  }

  return { what: 'make notices of alarms', every: 500, run };
}
