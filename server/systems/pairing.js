import { MAX_SYSTEMS, Refusal, SYSTEM_LIMIT_MESSAGE, createSystem } from '#core';
import { signedOut } from '../accounts/sessions.js';
import { timeZoneNamed } from '../calendar.js';
import { Unavailable } from '../errors.js';
import { newId } from '../secrets.js';
import { insertSystem, systemRefBySerial, tallyOfOwner } from '../storage/systems.js';
import { hasPairingCode, unitBySerial } from '../storage/units.js';
import { lockUser } from '../storage/users.js';
import { hostOf } from './commit.js';

// One message for both, so that it does not tell which serials exist.
const unreachable = () =>
  new Refusal(
    'unit_unreachable',
    'Unit unreachable: the serial is unknown, or the unit is not answering. Check the serial, and that the unit is on and online',
  );

const alreadyLinked = () =>
  new Refusal(
    'already_linked',
    'This unit is already linked to an account. Ask its owner to invite you, or to remove the system first',
  );

export async function tallyWithRoom(db, ownerId) {
  const tally = await tallyOfOwner(db, ownerId);
  if (tally.count >= MAX_SYSTEMS) throw new Refusal('system_limit', SYSTEM_LIMIT_MESSAGE);
  return tally;
}

async function checkCode({ db, attempt }, ownerId, { serial, pairingCode }) {
  const verdict = await attempt(
    [
      { kind: 'codesPerAccount', subject: ownerId },
      { kind: 'codesPerSerial', subject: serial },
    ],
    async () => {
      const unit = await unitBySerial(db, serial);
      if (!unit) return 'unknown';
      return hasPairingCode(unit, pairingCode) ? 'right' : 'wrong';
    },
    (result) => result === 'wrong',
  );
  if (verdict === 'unknown') throw unreachable();
  if (verdict === 'wrong') {
    throw new Refusal('wrong_code', 'Wrong pairing code. Check the 6 digits on the unit’s label');
  }
}

// The limit and the link are checked again here, as other requests ran while the unit answered.
const link = (services, identity, report) =>
  services.db.transaction(async (tx) => {
    if (!(await lockUser(tx, identity.ownerId))) throw signedOut();
    const { newest } = await tallyWithRoom(tx, identity.ownerId);
    const outcome = createSystem(identity, report, hostOf(services, identity.timeZone));
    if (!(await insertSystem(tx, outcome, Math.max(services.now(), newest + 1))))
      throw alreadyLinked();
    await tx.runAll(services.systems.writesFor(outcome));
    return outcome;
  });

/** Links a unit to an owner, and resolves to the new system. */
export async function pair(services, ownerId, form) {
  const { db, health, limits, systems, unitLinks } = services;
  const { serial, name, frostGuard } = form;
  const identity = { id: newId(), ownerId, serial, name, frostGuard };
  identity.timeZone = timeZoneNamed(form.timeZone ?? 'UTC');

  await tallyWithRoom(db, ownerId);
  await checkCode(services, ownerId, form);
  if (await systemRefBySerial(db, serial)) throw alreadyLinked();
  if (health.isDown('broker')) throw new Unavailable();

  let latest;
  let onReport;
  const listener = (report) => {
    latest = report;
    onReport?.();
  };
  const answer = () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(unreachable()), limits.pairingWait);
      onReport = () => {
        clearTimeout(timer);
        resolve(latest);
      };
      unitLinks.askForReport(serial);
    });

  return unitLinks.listeningTo(serial, listener, async () => {
    const report = await answer();
    const outcome = await link(services, identity, report);
    systems.perform(outcome);
    // A report that came while the system was being written had nowhere to go.
    if (latest !== report) unitLinks.askForReport(serial);
    return outcome.system;
  });
}
