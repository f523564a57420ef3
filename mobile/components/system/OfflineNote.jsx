import { allows } from '@hvac-zone-control/core';
import { useSystem } from '../../hooks/useSystem';
import { Callout } from '../ui/states';

function outlookOf(system) {
  const { planOnUnit, frostGuard } = system;
  if (!allows(system, 'seePlan')) return 'Controls are paused until it returns.';
  if (!planOnUnit) return 'Controls, schedules, timers, Away and alerts wait until it returns.';
  if (planOnUnit === 'behind') {
    return 'It goes on with its earlier plan and frost guard setting, and gets your latest changes when it returns. Controls and alerts are paused.';
  }
  const running = frostGuard ? 'timers, Away and the frost guard' : 'timers and Away';
  return `It has your latest changes: schedules, ${running} go on. Controls and alerts are paused.`;
}

export function OfflineNote({ systemId }) {
  const outlook = useSystem(
    systemId,
    ({ system, connection }) => connection === 'offline' && outlookOf(system),
  );
  return outlook ? (
    <Callout icon="lan-disconnect" tone="caption" text={`The unit is offline. ${outlook}`} />
  ) : null;
}
