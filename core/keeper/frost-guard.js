import { plausibleReading } from '../alarms/readings.js';
import { retryWait } from '../limits.js';
import { listsSetting, sameSetting, setOf, settingsIn, shows, valueIn } from '../settings.js';
import { shifted } from '../time.js';
import { lowestTarget, openings, rankOf, systemSettings } from './frost-settings.js';
import { IDLE_GUARD, afterHandChange, afterReading, coldZones, listsZone } from './frost-watch.js';

/** Heats a room that is about to freeze, and afterwards puts back what it changed. */
export function createFrostGuard(stored = IDLE_GUARD) {
  let state = stored;
  let reading;
  let cold = [];
  /** Settings that were written and do not show, each with its `tries` and `dueAt`. */
  let tried = [];

  const sensors = {};

  /** A dead battery or a broken probe can read far below freezing. */
  const believed = (zone, now) => ({
    ...zone,
    ambientC: plausibleReading((sensors[zone.index] ??= {}), zone.ambientC, now),
  });

  const own = (setting) =>
    state.putBack.find((old) => sameSetting(old, setting))?.value ?? valueIn(reading, setting);

  const isActive = () => state.heating.length > 0 || state.putBack.length > 0;

  const holdsAll = () =>
    state.putBack.some(({ zone }) => !zone) ||
    (state.heating.length > 0 && systemSettings(reading, own).length > 0);

  const holds = (index) =>
    holdsAll() ||
    listsZone(state.heating, index) ||
    state.putBack.some(({ zone }) => zone === index);

  function settingsFor(zone) {
    const { index } = zone;
    const target = (value) =>
      zone.targetC === null ? [] : [{ zone: index, field: 'targetC', value }];
    if (listsZone(state.heating, index)) {
      return [...openings(reading, zone, own), ...target(lowestTarget(zone))];
    }
    const cameOnWithIt = zone.heldOpen && !state.wereOn.includes(index);
    const switchedByHand = listsSetting(state.byHand, { zone: index, field: 'on' });
    if (switchedByHand || (!holdsAll() && !cameOnWithIt)) return [];
    const pushed = state.pushed.find((each) => each.index === index);
    return [
      ...(zone.heldOpen ? [] : [{ zone: index, field: 'on', value: false }]),
      ...(zone.on ? target(pushed?.targetC ?? lowestTarget(zone)) : []),
    ];
  }

  /** `plannedSwitch(index)` is what the plan now wants of a zone's switch, if anything. */
  function settingsToWrite(plannedSwitch) {
    // A zone that a person has switched on stays on only as long as its timer or override.
    const hasRunOut = ({ zone, field, value }) =>
      field === 'on' && value && plannedSwitch(zone) === false;
    state = { ...state, byHand: state.byHand.filter((setting) => !hasRunOut(setting)) };
    const needed = state.heating.length
      ? [...systemSettings(reading, own), ...reading.zones.flatMap(settingsFor)]
      : [];
    const wanted = needed.filter((setting) => !listsSetting(state.byHand, setting));
    const spare = state.putBack
      .filter((old) => !listsSetting(wanted, old))
      .map((old) => ({
        ...old,
        value: (old.field === 'on' ? plannedSwitch(old.zone) : null) ?? old.value,
        isPutBack: true,
      }));
    const back = spare.filter((setting) => shows(reading, setting));
    state = { ...state, putBack: state.putBack.filter((old) => !listsSetting(back, old)) };
    const mayGoBack = ({ field, value }) => !(field === 'on' && value && holdsAll());
    return [...wanted, ...spare.filter(mayGoBack)]
      .filter((setting) => valueIn(reading, setting) !== undefined && !shows(reading, setting))
      .sort((a, b) => rankOf(a) - rankOf(b));
  }

  /** Settings of one rank go together. One that has failed goes alone, so that it stops no other. */
  function nextSettings(plannedSwitch, now) {
    const all = settingsToWrite(plannedSwitch);
    tried = tried.filter((setting) => listsSetting(all, setting));
    const waiting = tried.filter(({ dueAt }) => dueAt > now);
    const first = all.find((setting) => !listsSetting(waiting, setting));
    if (!first) return [];
    if (listsSetting(tried, first)) return [first];
    return all.filter(
      (setting) => rankOf(setting) === rankOf(first) && !listsSetting(tried, setting),
    );
  }

  return {
    state: () => state,
    holds: (index) => isActive() && holds(index),

    enable(enabled) {
      state = { ...state, enabled };
    },

    /** Takes a reading, and the settings in it that a person has just made. */
    observe(latest, byHand, now) {
      reading = { ...latest, zones: latest.zones.map((zone) => believed(zone, now)) };
      cold = coldZones(cold, reading, now);
      if (!isActive() && cold.length === 0) return;
      if (byHand.length) state = afterHandChange(state, byHand, reading, now);
      state = afterReading(state, reading, { cold, own, now });
    },

    /** The `set` to write now, or null. */
    nextSet(plannedSwitch, now) {
      const settings = isActive() ? nextSettings(plannedSwitch, now) : [];
      if (settings.length === 0) return null;
      const borrowed = settings
        .filter((setting) => !listsSetting(state.putBack, setting) && own(setting) !== null)
        .map((setting) => ({ ...setting, value: own(setting) }));
      state = { ...state, putBack: [...state.putBack, ...borrowed] };
      return setOf(settings);
    },

    afterTry(set, now) {
      const settings = settingsIn(set);
      for (const setting of settings) {
        const { tries = 0 } = tried.find((old) => sameSetting(old, setting)) ?? {};
        const next =
          settings.length > 1
            ? { dueAt: now }
            : { tries: tries + 1, dueAt: now + retryWait(tries) };
        tried = [...tried.filter((old) => !sameSetting(old, setting)), { ...setting, ...next }];
      }
    },

    shiftTime(byMs) {
      const each = (list) => list.map((item) => shifted(item, ['since', 'dueAt'], byMs));
      [cold, tried] = [each(cold), each(tried)];
      state = { ...state, heating: each(state.heating), heldOff: each(state.heldOff) };
    },

    /** The `guard` of a report. */
    report: () =>
      isActive()
        ? {
            heating: state.heating.map(({ index }) => index),
            held: reading.zones.map(({ index }) => index).filter(holds),
            putBack: setOf(state.putBack),
          }
        : undefined,
  };
}
