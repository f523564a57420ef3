import { isCoolingMode } from '@hvac-zone-control/core';
import { useSelector } from 'react-redux';
import { ScheduleEditor } from '../components/schedule/ScheduleEditor';
import { Missing } from '../components/system/Missing';
import { Screen, TopBar } from '../components/ui/Screen';
import { Callout, Outdated, Unloaded } from '../components/ui/states';
import { canCool } from '../helpers/schedules';
import { atHome, isElsewhere, zoneLabel } from '../helpers/timeText';
import { useRefetchOn } from '../hooks/useRefetchOn';
import { useZone } from '../hooks/useSystem';
import { useLastKnownScheduleQuery, useZoneScheduleQuery } from '../store/schedules';
import { selectReadOnly } from '../store/selectors';

const zoneOf = ({ system, zone, connection, canControl, tempUnit }) => ({
  id: zone.id,
  name: zone.name,
  version: zone.scheduleVersion,
  staysOn: zone.on && !zone.timerUntil,
  isAway: zone.controlledBy === 'away',
  isOnlyZone: system.zones.length === 1,
  unitLacksChanges: connection === 'offline' && system.planOnUnit === 'behind',
  cools: canCool(system),
  cooling: isCoolingMode(system.mode),
  today: atHome(system.lastSeenAt).day(),
  clockNote: isElsewhere(system.lastSeenAt) ? ` Times are ${zoneLabel(system.timeZone)}.` : '',
  canControl,
  tempUnit,
});

export function ScheduleScreen({ route }) {
  const { zoneId } = route.params;
  const zone = useZone(zoneId, zoneOf);
  const readOnly = useSelector(selectReadOnly);
  const query = useZoneScheduleQuery(zoneId);
  const lastKnown = useLastKnownScheduleQuery(zoneId);
  useRefetchOn(query, zone?.version);
  if (!zone) return <Missing what="Zone" />;

  const header = <TopBar title={`${zone.name} schedule`} />;
  const schedule = query.currentData ?? lastKnown.currentData;
  if (!schedule) {
    return (
      <Screen header={header}>
        <Unloaded query={query} what="the schedule" />
      </Screen>
    );
  }
  return (
    <ScheduleEditor
      zone={zone}
      schedule={schedule}
      readOnly={readOnly || !query.currentData}
      header={header}
    >
      <Outdated query={{ ...query, currentData: schedule }} />
      {zone.isAway ? (
        <Callout icon="airplane" tone="caption" text="The schedule waits until Away ends." />
      ) : null}
      {zone.unitLacksChanges ? (
        <Callout
          icon="lan-disconnect"
          tone="caption"
          text="The unit is offline. It gets your latest changes when it returns."
        />
      ) : null}
    </ScheduleEditor>
  );
}
