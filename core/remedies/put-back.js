import { fitTarget } from '../temperature.js';
import { canSetMode, modeCommand, powerCommand, zonesCommand } from './commands.js';

export function putBack(state, [{ evidence }]) {
  // What somebody has changed since is left as they set it.
  const formerOf = (holder, zoneId) =>
    Object.fromEntries(
      evidence.changes
        .filter((change) => change.zoneId === zoneId && holder[change.field] === change.to)
        .map(({ field, from }) => [field, from]),
    );
  const former = formerOf(state, null);
  const mode = canSetMode(state, former.mode) && former.mode;
  const changes = state.zones.flatMap((zone) => {
    const { on, targetC } = formerOf(zone, zone.id);
    if (!zone.reported || (on === undefined && targetC === undefined)) return [];
    // The range that the zone shows is that of the mode in force.
    const fitted = targetC && fitTarget(targetC, mode ? null : zone.targetRange);
    return [{ zoneId: zone.id, on, targetC: fitted }];
  });

  const endsOn = former.power ?? state.power;
  const needsPower = endsOn || changes.some((change) => change.targetC !== undefined);
  const commands = [
    mode && modeCommand(mode),
    needsPower && !state.power && powerCommand(true),
    changes.length > 0 && zonesCommand(changes),
    (needsPower || state.power) && !endsOn && powerCommand(false),
  ].filter(Boolean);
  if (!commands.length) return null;
  const briefly = needsPower && !state.power && !endsOn;
  return {
    label: 'Put back',
    note: briefly ? 'Put back turns the power on for a moment, as a target needs it.' : null,
    commands,
    done: 'Settings put back',
  };
}
