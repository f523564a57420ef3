import { useSystem } from '../../hooks/useSystem';
import { Callout } from '../ui/states';

export function OfflineNote({ systemId }) {
  const offline = useSystem(systemId, ({ connection }) => connection === 'offline');
  return offline ? (
    <Callout
      icon="lan-disconnect"
      tone="caption"
      text="The unit is offline. Controls, schedules and frost alerts are paused until it returns."
    />
  ) : null;
}
