// What the manual says a home does, written without any of the product's code. It is told of each
// change as it really happens, and walks through time a quarter of an hour at a go.

const QUARTER = 15 * 60_000;
const FOUR_HOURS = 16 * QUARTER;
const DAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export class Model {
  away = null;
  mode = 'heat';

  constructor(timeZone, zones) {
    const parts = { weekday: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    this.format = new Intl.DateTimeFormat('en-GB', { timeZone, ...parts });
    this.zones = new Map(
      zones.map(({ index, on, targetC }) => [
        index,
        { slots: [], own: { on, targetC }, hold: null },
      ]),
    );
  }

  #wallClock(time) {
    const [day, clock] = this.format.format(time).split(/,? /);
    return { weekday: DAYS.indexOf(day), clock };
  }

  #slotAt({ slots }, time) {
    const { weekday, clock } = this.#wallClock(time);
    return slots.find(
      (slot) => slot.weekday === weekday && slot.start <= clock && clock < slot.end,
    );
  }

  isAway(time) {
    return this.away !== null && this.away.from <= time && time < this.away.until;
  }

  /** Whether a zone may still be on its way back from Away. */
  isJustBack(time) {
    return [this.awayEnd, this.away?.until].some(
      (end) => time >= end && time < end + 2 * FOUR_HOURS,
    );
  }

  /** When a change by hand at `time` gives way. It is for good where the plan has no say. */
  endOfOverride(zone, time) {
    if (this.isAway(time)) return time + FOUR_HOURS;
    if (zone.slots.length === 0) return Infinity;
    let slot = this.#slotAt(zone, time);
    for (let at = time - (time % QUARTER) + QUARTER; ; at += QUARTER) {
      const next = this.#slotAt(zone, at);
      const alike = slot?.targetC === next?.targetC && slot?.coolTargetC === next?.coolTargetC;
      if (next !== slot && !(alike && next.start === '00:00')) return at;
      slot = next;
    }
  }

  #holdAt({ hold }, time, end = 'until') {
    if (!hold || time >= hold[end]) return null;
    return this.away && hold.since < this.away.from && this.away.from <= time ? null : hold;
  }

  /** Where the server cannot know when it was made, it may count from any time in `window`. */
  changeByHand(index, { timerUntil, ...settings }, time, window = [time, time]) {
    const zone = this.zones.get(index);
    const before = this.#holdAt(zone, time);
    if (!this.isAway(time)) Object.assign(zone.own, settings, timerUntil && { on: false });
    if (before?.isTimer && settings.on === undefined) {
      Object.assign(before.settings, settings);
      return;
    }
    const [until, mayLastUntil] = window.map((at) => timerUntil ?? this.endOfOverride(zone, at));
    zone.hold = {
      since: time,
      until,
      mayLastUntil,
      settings,
      isTimer: Boolean(timerUntil),
      duringAway: this.isAway(time),
    };
  }

  resume(index) {
    this.zones.get(index).hold = null;
  }

  setSlots(index, slots, time) {
    const zone = this.zones.get(index);
    const before = zone.slots.length > 0 && JSON.stringify(this.#slotAt(zone, time));
    zone.slots = slots;
    if (!this.#holdAt(zone, time) || zone.hold.isTimer || this.isAway(time)) return;
    if (before !== JSON.stringify(this.#slotAt(zone, time))) zone.hold = null;
    else if (!zone.hold.duringAway) {
      // A unit that has not got the new slots yet ends it at the old time.
      zone.hold.mayLastUntil = this.endOfOverride(zone, time);
      zone.hold.until = Math.min(zone.hold.until, zone.hold.mayLastUntil);
    }
  }

  /** With null, Away is ended by hand. */
  setAway(away, time) {
    for (const zone of this.zones.values()) {
      zone.hold = this.#holdAt(zone, time, 'mayLastUntil');
    }
    this.awayEnd = Math.min(time, this.away?.until ?? 0);
    this.away = away;
  }

  /** The settings that a person made, and that nothing may change at that time. */
  protectedAt(index, time) {
    return this.#holdAt(this.zones.get(index), time)?.settings ?? {};
  }

  /** Whether an override may or may not be in force. */
  isUnsure(index, time) {
    const zone = this.zones.get(index);
    return !this.#holdAt(zone, time) && Boolean(this.#holdAt(zone, time, 'mayLastUntil'));
  }

  /** The settings that the zone must have once nothing is in the way. */
  expectedAt(index, time) {
    const zone = this.zones.get(index);
    if (this.#holdAt(zone, time, 'mayLastUntil')) return this.protectedAt(index, time);
    if (!this.isAway(time) && zone.slots.length === 0) return { ...zone.own };
    const slot = this.#slotAt(zone, time);
    const [heatC, coolC] = this.isAway(time)
      ? [this.away.heatC, this.away.coolC]
      : [slot?.targetC, slot?.coolTargetC ?? slot?.targetC];
    const targetC = this.mode === 'cool' ? coolC : heatC;
    return targetC ? { on: true, targetC } : { on: false };
  }
}
