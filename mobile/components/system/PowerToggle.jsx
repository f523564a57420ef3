import { useDispatch } from 'react-redux';
import { useSystem } from '../../hooks/useSystem';
import { setSystem } from '../../store/controlActions';
import { Toggle } from '../ui/Toggle';

export function PowerToggle({ systemId, label }) {
  const dispatch = useDispatch();
  const toggle = useSystem(systemId, ({ system, canControl }) => ({
    value: system.power,
    pending: system.pending?.power,
    disabled: !canControl,
  }));
  if (!toggle) return null;
  return (
    <Toggle
      label={label}
      {...toggle}
      onChange={(power) => dispatch(setSystem(systemId, 'power', power))}
    />
  );
}
