import {
  Refusal,
  SECOND,
  advance,
  createEquipment,
  createSimulatedUnit,
  createSystem,
  readEquipment,
  readReport,
  setEquipment,
  staleReason,
} from '../../index.js';
import { offsetIn } from '../support/home.js';

export const TIME_ZONE = 'Europe/Rome';
export const CALM = { cut: false, serverDown: false, loss: 0, lag: 0, repeats: 0, refuses: null };

// As seldom as a unit may report and stay online, so that weeks pass quickly.
const BEAT = 100 * SECOND;

const offsetAt = offsetIn(TIME_ZONE);

/** A unit that keeps no plan, as in the first release. */
function createPlainUnit({ equipment: first, now, send, write }) {
  let equipment = first;
  let run = { boot: 1, bootedAt: now(), seq: 0 };
  const clock = () => ({ boot: `boot${run.boot}`, uptimeMs: now() - run.bootedAt });
  const report = (result) =>
    send({ v: 1, ...clock(), seq: ++run.seq, ...readEquipment(equipment), result });
  function happen(change) {
    equipment = change(equipment);
    report();
  }
  return {
    equipment: () => equipment,
    reportAfresh: report,
    happen,
    restart(change) {
      run = { boot: run.boot + 1, bootedAt: now(), seq: 0 };
      happen(change);
    },
    receive(command) {
      let reason = staleReason(command, clock());
      try {
        if (!reason) equipment = write(equipment, command.set);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        reason = error.message;
      }
      report({ id: command.id, ok: !reason, reason });
    },
  };
}

/**
 * The rules, a unit and its equipment, and a link that keeps messages in order but has `trouble`.
 * `time` is the true time. `onWrite(set, message)` hears each write that the equipment takes.
 */
export class World {
  trouble = CALM;
  clock = { id: 'start0', stepMs: 0, unsettled: false, behind: false };
  wrongByMs = 0;
  watchingSince = 0;
  /** When the newest report that the server has heard was made. */
  heardUpTo = 0;
  effects = { messages: [], commands: [], alarms: [], activity: [] };
  onWrite = () => undefined;
  #agenda = [];
  #arrivals = { up: 0, down: 0 };
  #ids = 0;
  #message = null;

  constructor({ start, keepsPlans, random }) {
    Object.assign(this, { time: start, random, beatAt: start + BEAT });
    const factory = createEquipment('ducted');
    this.unit = (keepsPlans ? createSimulatedUnit : createPlainUnit)({
      equipment: { ...factory, zones: factory.zones.slice(0, 3) },
      now: () => this.time,
      send: (report) => this.#carry('up', this.#hear.bind(this, report, this.time)),
      write: (equipment, set) => this.#write(equipment, set),
    });
    this.unit.reportAfresh();
    this.pass(SECOND);
  }

  get host() {
    const { clock, watchingSince } = this;
    return {
      now: this.time + this.wrongByMs,
      clock,
      watchingSince,
      offsetAt,
      newId: () => `id${++this.#ids}`,
    };
  }

  zone(index) {
    return this.unit.equipment().zones[index - 1];
  }

  #write(equipment, set) {
    if (set.zones?.some(({ index }) => index === this.trouble.refuses)) {
      throw new Refusal('refused', 'Locked');
    }
    this.onWrite(set, this.#message, equipment);
    return setEquipment(equipment, set);
  }

  #carry(way, deliver) {
    const { cut, serverDown, loss, lag, repeats } = this.trouble;
    if (cut || serverDown || this.random.chance(loss)) return;
    const at = Math.max(this.#arrivals[way], this.time + 10 + this.random.upTo(lag));
    this.#arrivals[way] = at;
    this.#agenda.push({ at, deliver });
    if (this.random.chance(repeats)) this.#agenda.push({ at, deliver });
    this.#agenda.sort((a, b) => a.at - b.at);
  }

  #hear(raw, madeAt) {
    if (this.trouble.serverDown) return;
    const report = readReport(raw);
    const identity = { id: 'home', serial: 'A1B2C3D4E5F6', timeZone: TIME_ZONE, frostGuard: true };
    this.heardUpTo = madeAt;
    if (this.system) this.send({ type: 'report', report });
    else this.#commit(createSystem(identity, report, this.host));
  }

  #commit({ system, effects, wakeAt, result }) {
    this.system = system;
    this.wakeAt = wakeAt === null ? Infinity : wakeAt - this.wrongByMs;
    for (const kind in this.effects) this.effects[kind].push(...effects[kind]);
    for (const message of effects.messages) {
      const sent = { ...JSON.parse(JSON.stringify(message)), heardUpTo: this.heardUpTo };
      this.#carry('down', () => {
        this.#message = sent;
        this.unit.receive(sent);
        this.#message = null;
      });
    }
    return result;
  }

  send(event) {
    return this.#commit(advance(this.system, event, this.host));
  }

  /** The server's clock jumps to being wrong by that much. */
  stepClock(wrongByMs) {
    const stepMs = this.clock.stepMs + wrongByMs - this.wrongByMs;
    this.#setClock(wrongByMs, { ...this.clock, stepMs, unsettled: true, behind: false });
  }

  restartServer(wrongByMs = 0) {
    this.system = JSON.parse(JSON.stringify(this.system));
    this.#setClock(wrongByMs, {
      id: `start${this.time}`,
      stepMs: 0,
      unsettled: false,
      behind: wrongByMs < 0,
    });
  }

  #setClock(wrongByMs, clock) {
    Object.assign(this, { wrongByMs, clock, watchingSince: this.time + wrongByMs });
    this.send({ type: 'tick' });
  }

  pass(ms) {
    const end = this.time + ms;
    for (;;) {
      const wakeAt = this.trouble.serverDown
        ? Infinity
        : Math.max(this.time, this.wakeAt ?? Infinity);
      const at = Math.min(wakeAt, this.beatAt, this.#agenda[0]?.at ?? Infinity);
      if (at > end) break;
      this.time = at;
      if (at === wakeAt) this.send({ type: 'tick' });
      else if (at !== this.beatAt) this.#agenda.shift().deliver();
      else {
        this.beatAt += BEAT;
        this.unit.reportAfresh();
      }
    }
    this.time = end;
  }
}
