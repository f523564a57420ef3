import { frostGuardText } from '../../helpers/frostGuard';
import { useAction } from '../../hooks/useAction';
import { useSystem } from '../../hooks/useSystem';
import { editSystem } from '../../store/systemActions';
import { ToggleRow } from '../ui/Toggle';

function noteOf({ system, connection, tempUnit }) {
  if (!system.planOnUnit) return 'This unit has none. It needs a newer unit program.';
  const waits = system.planOnUnit === 'behind' && connection === 'offline';
  const delay = waits ? ' The unit is offline, and gets your latest changes when it returns.' : '';
  return frostGuardText(tempUnit) + delay;
}

export function FrostGuardSwitch({ systemId }) {
  const [run, busy] = useAction();
  const toggle = useSystem(systemId, (view) => ({
    note: noteOf(view),
    value: Boolean(view.system.planOnUnit && view.system.frostGuard),
    disabled: !view.system.planOnUnit || view.connection === 'unknown',
  }));
  return (
    <ToggleRow
      title="Frost guard"
      pending={busy}
      onChange={(frostGuard) => run(editSystem(systemId, { frostGuard }))}
      {...toggle}
    />
  );
}
