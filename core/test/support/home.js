import { Temporal } from 'temporal-polyfill';
import {
  REPORT_INTERVAL,
  advance,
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

export const offsetIn = (timeZone) => (instant) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone).offsetNanoseconds /
  60e9;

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
    const { now, offsetAt, watchingSince } = this;
    return { now, offsetAt, watchingSince, newId: () => `id${++this.#ids}` };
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

  /** Each slot is `[start, end, targetC]`, and runs every day. */
  schedule(index, daily, { enabled = true, version } = {}) {
    const slots = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) =>
      daily.map(([start, end, targetC]) => ({ weekday, start, end, targetC })),
    );
    const clean = parse(scheduleSchema, { enabled, slots, version });
    this.send({ type: 'schedule', zoneId: this.idOf(index), ...clean });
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
