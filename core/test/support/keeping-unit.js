import { SECOND, createSimulatedUnit, setEquipment } from '../../index.js';
import { Home } from './home.js';

/** A unit that keeps plans, for a `Home`. It looks at its equipment every 5 s, as a real one does. */
class KeepingUnit {
  connected = true;
  /** How far its computer's clock is from the true time. */
  clockErrorMs = 0;

  constructor(options) {
    this.options = options;
  }

  attach(home) {
    this.home = home;
    this.own = createSimulatedUnit({
      type: 'ducted',
      ...this.options,
      now: () => home.now,
      wallClock: () => home.now + this.clockErrorMs,
      send: (report) => {
        this.latest = JSON.parse(JSON.stringify(report));
        if (this.connected && home.system) home.hear(this.latest);
      },
    });
    const poll = () => {
      this.own.run();
      home.after(5 * SECOND, poll);
    };
    poll();
  }

  rawReport() {
    return this.latest;
  }

  report() {
    this.own.reportAfresh();
  }

  deliver(message) {
    if (this.connected)
      this.home.after(0, () => this.own.receive(JSON.parse(JSON.stringify(message))));
  }

  change(edit, ...values) {
    this.own.happen((equipment) => edit(equipment, ...values));
  }

  atWall(set) {
    this.change(setEquipment, set);
  }

  get equipment() {
    return this.own.equipment();
  }

  zone(index) {
    return this.equipment.zones[index - 1];
  }
}

/** A home whose unit has the plan, with the frost guard on. */
export function keepingHome(options) {
  const home = new Home(new KeepingUnit(options));
  home.send({ type: 'editSystem', frostGuard: true });
  home.pass(0);
  return home;
}
