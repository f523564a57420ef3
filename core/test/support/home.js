import { Temporal } from 'temporal-polyfill';
import {
  MINUTE,
  REPORT_INTERVAL,
  advance,
  awaySchema,
  createSystem,
  describeAlarm,
  isActive,
  parse,
  parseCommand,
  readReport,
  scheduleSchema,
  stateView,
  zoneIdOf,
} from '../../index.js';

/** Temporal is slow, and no zone's offset changes within a quarter of an hour. */
export function offsetIn(timeZone) {
  const known = new Map();
  return (instant) => {
    const quarter = Math.floor(instant / (15 * MINUTE));
    if (!known.has(quarter)) {
      const time = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);
      known.set(quarter, time.offsetNanoseconds / 60e9);
    }
    return known.get(quarter);
  };
}

function deepFreeze(value) {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return value;
  Object.values(value).forEach(deepFreeze);
  return Object.freeze(value);
}

/**
 * A host for one system, with the time passed in. It ticks only when `wakeAt` asks, and stores the
 * system as frozen JSON, so a missing wake, an edited input or a value that JSON loses fails a test.
 */
export class Home {
  effects = { messages: [], commands: [], alarms: [], activity: [], samples: [] };
  watchingSince = 0;
  clock = { id: 'first', stepMs: 0, unsettled: false, behind: false };
  #agenda = [];
  #ids = 0;

  constructor(unit, { start = '2027-01-04T06:00Z', timeZone = 'UTC', id = 'home' } = {}) {
    this.now = Date.parse(start);
    this.offsetAt = offsetIn(timeZone);
    this.unit = unit;
    unit.attach(this);
    const identity = { id, ownerId: 'owner', serial: 'A1B2C3D4E5F6', name: 'Home', timeZone };
    this.#commit(createSystem(identity, readReport(unit.rawReport()), this.host));
    this.#beat();
  }

  get host() {
    const { now, offsetAt, watchingSince, clock } = this;
    return { now, offsetAt, watchingSince, clock, newId: () => `id${++this.#ids}` };
  }

  #beat() {
    this.after(REPORT_INTERVAL, () => {
      this.unit.report();
      this.#beat();
    });
  }

  #commit({ system, effects, wakeAt, result }) {
    this.system = deepFreeze(JSON.parse(JSON.stringify(system)));
    this.wakeAt = wakeAt;
    for (const [kind, list] of Object.entries(effects)) this.effects[kind].push(...list);
    for (const message of effects.messages) this.unit.deliver(message);
    return result;
  }

  send(event) {
    return this.#commit(advance(this.system, event, this.host));
  }

  hear(raw) {
    this.send({ type: 'report', report: readReport(raw) });
  }

  after(delay, action) {
    this.#agenda.push({ at: this.now + delay, action });
    this.#agenda.sort((a, b) => a.at - b.at);
  }

  pass(ms) {
    const end = this.now + ms;
    for (;;) {
      const at = Math.min(this.wakeAt ?? Infinity, this.#agenda[0].at);
      if (at > end) break;
      this.now = at;
      if (at === this.wakeAt) this.send({ type: 'tick' });
      else this.#agenda.shift().action();
    }
    this.now = end;
  }

  passTo(time) {
    this.pass(Date.parse(time) - this.now);
  }

  /** The host is down: it hears nothing, and runs a wake that fell due once it is back. */
  sleep(ms) {
    this.now += ms;
    this.watchingSince = this.now;
    for (const entry of this.#agenda) entry.at += ms;
    if (this.wakeAt !== null && this.wakeAt <= this.now) this.send({ type: 'tick' });
  }

  /** The host's clock jumps, while no time passes. With `clock`, the host has restarted with that. */
  step(
    ms,
    clock = { ...this.clock, stepMs: this.clock.stepMs + ms, unsettled: true, behind: false },
  ) {
    this.clock = clock;
    this.unit.bootedAt += ms;
    this.unit.ranAt += ms;
    this.wakeAt = null;
    this.sleep(ms);
    this.send({ type: 'tick' });
  }

  idOf(index) {
    return zoneIdOf(this.system.id, index);
  }

  command(kind, payload, expiresAt) {
    const command = this.send({ type: 'command', ...parseCommand({ kind, payload, expiresAt }) });
    this.pass(0);
    return command;
  }

  setZone(index, change) {
    return this.command('zones', { zones: [{ zoneId: this.idOf(index), ...change }] });
  }

  /** Each slot is `[start, end, targetC, coolTargetC]`, and runs every day. */
  schedule(index, daily, { enabled = true, version } = {}) {
    const slots = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) =>
      daily.map(([start, end, targetC, coolTargetC]) => ({
        weekday,
        start,
        end,
        targetC,
        coolTargetC,
      })),
    );
    const clean = parse(scheduleSchema, { enabled, slots, version });
    this.send({ type: 'schedule', zoneId: this.idOf(index), ...clean });
    this.pass(0);
  }

  away(request) {
    this.send({ type: 'setAway', ...parse(awaySchema, request) });
    this.pass(0);
  }

  get state() {
    return stateView(this.system, this.host);
  }

  zone(index) {
    return this.state.zones.find((zone) => zone.index === index);
  }

  outcomeOf({ id }) {
    return this.effects.commands.find((command) => command.id === id) ?? { status: 'sent' };
  }

  get lastActivity() {
    return this.effects.activity.at(-1);
  }

  /** Every alarm that there has been, as a host would have stored it. */
  get history() {
    return [
      ...new Map(
        [...this.effects.alarms, ...this.system.alarms].map((alarm) => [alarm.id, alarm]),
      ).values(),
    ];
  }

  get notices() {
    return this.history.map(({ code }) => code);
  }

  get active() {
    return this.history.filter(isActive).map(({ code }) => code);
  }

  textOf(code, unit = 'C') {
    return describeAlarm(
      this.history.findLast((alarm) => alarm.code === code),
      unit,
    );
  }
}
