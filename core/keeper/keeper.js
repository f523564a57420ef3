import { checkPlanCopy } from '../protocol/plan-copy.js';
import { insisting, isInstant } from '../protocol/reading.js';
import { cleanReading } from '../protocol/report.js';
import { Refusal } from '../refusal.js';
import { settingsIn } from '../settings.js';
import { zoneByIndex } from '../system.js';
import { SECOND } from '../time.js';
import { createUnitClock } from './clock.js';
import { savingChanges } from './files.js';
import { createFollower } from './follower.js';
import { createFrostGuard } from './frost-guard.js';
import { createJournal } from './journal.js';
import { changesZoneByHand } from './log.js';

// After a start, a server that is there gets this long to bring the right time and a newer plan.
const WAIT_FOR_SERVER = 5 * SECOND;

const insist = insisting('Plan');

/**
 * All that a unit does by itself: it keeps the plan, guards against frost, and logs who changed what.
 * Its host reads and writes the equipment, one thing at a time: `observe` each reading, and follow
 * each `set` from `beginCommand` or `beginOwnWrite` with `endWrite` and a new reading.
 *
 * The host gives `uptimeMs()`, `wallClock()`, a new `logId`, what was `stored` by kind, and
 * `save(kind, value)`.
 */
export function createKeeper(host) {
  const { time = 0, done = {}, ...logged } = host.stored.progress ?? {};
  const clock = createUnitClock(host, time);
  const journal = createJournal({ logId: host.logId, ...logged });
  const follower = createFollower(done);
  const guard = createFrostGuard(host.stored.guard);
  let planId = host.stored.plan?.id ?? null;
  let reading;

  const values = () => ({
    plan: { id: planId, copy: planId && follower.plan() },
    guard: guard.state(),
    progress: { ...journal.state(), done: follower.done() },
  });
  const saveChanged = savingChanges(host.save, values(), clock.now());
  const save = () => saveChanged(values(), clock.now());
  const stamp = () => ({ at: clock.now(), ownClock: clock.isOwn() });

  function follow(copy, log) {
    follower.follow(copy, log);
    guard.enable(copy?.frostGuard ?? false);
  }

  if (planId) follow(host.stored.plan.copy, []);

  function begin(write) {
    journal.begin(write);
    save();
    return write.set;
  }

  function ownersWrite({ id, set, byHand, planVersion }) {
    const changes = byHand.map(({ timerUntilUptimeMs: end, ...change }) =>
      end ? { ...change, timerUntil: clock.timeAtUptime(end) } : change,
    );
    const write = { source: 'app', commandId: id, set, byHand: changes, ...stamp() };
    // A newer copy may be on its way that does not allow for this command.
    const matters =
      planId && (planVersion !== follower.plan().version || follower.isChangedBy(write));
    return { ...write, logged: Boolean(matters) && changes.length > 0 };
  }

  /** The server is stepping in for the plan, and may not know all that has happened here. */
  function serversWrite({ set, logSeen = Infinity }) {
    const unseen = journal.state().log.filter(({ n }) => n > logSeen);
    for (const { index } of set.zones ?? []) {
      if (guard.holds(index)) throw new Refusal('refused', 'The frost guard holds this zone');
      if (unseen.some((entry) => changesZoneByHand(entry, index))) {
        throw new Refusal('refused', 'The zone has just been changed by hand');
      }
    }
    return { source: 'server', set, ...stamp() };
  }

  function takeEntry(entry) {
    if (entry.logged && planId) {
      journal.append(entry);
      follower.take(entry);
    }
    if (!['app', 'wall', 'frost_guard'].includes(entry.source)) return;
    for (const { index, on, targetC } of entry.set.zones ?? []) {
      if (on !== undefined || targetC !== undefined) follower.reopen(index);
    }
  }

  return {
    observe(raw) {
      reading = cleanReading(raw);
      const { entries, sideEffects } = journal.observe(reading, stamp());
      entries.forEach(takeEntry);
      for (const { zone } of sideEffects) follower.reopen(zone);
      const byHand = entries.filter(({ source }) => source === 'app' || source === 'wall');
      guard.observe(
        reading,
        byHand.flatMap(({ set }) => settingsIn(set)),
        clock.now(),
      );
      save();
    },

    /** Takes the `plan` of a message, whole; or throws a Refusal, and the old one stays. */
    takePlan({ id, copy, bootedAt, logSeen }) {
      if (id !== null) {
        insist(typeof id === 'string' && isInstant(bootedAt), 'it has no id or no time');
        if (copy || id !== planId) checkPlanCopy(copy);
        const byMs = clock.set(bootedAt);
        if (Math.abs(byMs) > SECOND) [journal, guard].forEach((each) => each.shiftTime(byMs));
      }
      journal.dropUpTo(id === planId ? (logSeen ?? 0) : Infinity);
      if (id === null || (copy && (id !== planId || copy.version >= follower.plan().version))) {
        planId = id;
        follow(id && copy, journal.state().log);
      }
      save();
    },

    /** The `set` of a command, or a Refusal. */
    beginCommand: (command) => begin(command.byHand ? ownersWrite(command) : serversWrite(command)),

    /** The `set` that the frost guard or the plan wants written now, or null. */
    beginOwnWrite() {
      if (clock.isOwn() && host.uptimeMs() < WAIT_FOR_SERVER) return null;
      const now = clock.now();
      const mode = guard.report()?.putBack.mode ?? reading.mode;
      function plannedSwitch(index) {
        const zone = zoneByIndex(reading, index);
        return zone && follower.wantedOf(zone, mode, now).settings?.on;
      }
      const set = guard.nextSet(plannedSwitch, now);
      const free = reading.zones.filter(({ index }) => !guard.holds(index));
      const next = set
        ? { source: 'frost_guard', set }
        : follower.nextTry(free, { mode, now, trustsTime: !clock.isOwn() });
      if (next) return begin({ ...next, ...stamp(), logged: true });
      save();
      return null;
    },

    /** With no `reason` it was taken. Unless `refused`, nobody knows what the equipment did. */
    endWrite({ reason, refused }) {
      const { source, set } = journal.end(reason && !refused ? undefined : !reason);
      if (source === 'frost_guard') guard.afterTry(set, clock.now());
      else if (source !== 'app' && source !== 'server')
        follower.afterTry(set, { reason, refused }, clock.now());
    },

    /** The `plan` of a report. Only its `time` changes by itself. */
    report() {
      const { logId, log } = journal.state();
      return {
        id: planId,
        version: follower.plan().version,
        time: clock.now(),
        ownClock: clock.isOwn(),
        logId,
        log,
        // With nothing in the log, the server can see that for itself.
        settled: log.length ? follower.settled() : undefined,
        guard: guard.report(),
      };
    },
  };
}
