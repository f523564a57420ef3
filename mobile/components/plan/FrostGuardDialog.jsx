import { useSelector } from 'react-redux';
import { frostGuardText } from '../../helpers/frostGuard';
import { useAction } from '../../hooks/useAction';
import { selectTempUnit } from '../../store/selectors';
import { editSystem } from '../../store/systemActions';
import { AppText } from '../ui/AppText';
import { MainButton } from '../ui/buttons';
import { Sheet } from '../ui/Sheet';

/** The one-time question for a system whose owner has not chosen yet. */
export function FrostGuardDialog({ systemId, onClose }) {
  const tempUnit = useSelector(selectTempUnit);
  const [run, busy] = useAction();
  const answer = (frostGuard) => run(editSystem(systemId, { frostGuard })).then(onClose);
  return (
    <Sheet title="Frost guard" closeLabel="Later" busy={busy} onClose={onClose}>
      <AppText>{frostGuardText(tempUnit)}</AppText>
      <AppText tone="caption">
        Afterwards it puts everything back. You can change your mind in Settings.
      </AppText>
      <MainButton small disabled={busy} onPress={() => answer(true)}>
        Turn it on
      </MainButton>
      <MainButton small outlined disabled={busy} onPress={() => answer(false)}>
        Keep it off
      </MainButton>
    </Sheet>
  );
}
