import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { changeZone } from '../../store/controlActions';
import { AppText } from '../ui/AppText';
import { MainButton } from '../ui/buttons';
import { Sheet } from '../ui/Sheet';

/** Asks what a running zone should do once `deletion`, an action, has emptied its schedule. */
export function LastSlotDialog({ zone, deletion, onClose }) {
  const dispatch = useDispatch();
  const [run, busy] = useAction();

  async function finish({ switchOff }) {
    const deleted = await run(deletion);
    if (deleted && switchOff) dispatch(changeZone(zone.id, { on: false }));
    onClose();
  }

  return (
    <Sheet title={`${zone.name} is on`} busy={busy} onClose={onClose}>
      <AppText>
        With no slots left, the schedule ends and nothing will switch this zone off.
      </AppText>
      <MainButton
        small
        disabled={busy || !zone.canControl}
        onPress={() => finish({ switchOff: true })}
      >
        Switch it off
      </MainButton>
      <MainButton small outlined disabled={busy} onPress={() => finish({ switchOff: false })}>
        Leave it on
      </MainButton>
      {zone.canControl ? null : (
        <AppText tone="caption">The unit is offline, so it cannot be switched off now.</AppText>
      )}
    </Sheet>
  );
}
