import {
  MAX_SLOTS_PER_DAY,
  SLOT_LIMIT_MESSAGE,
  clockOfMinutes,
  copyDay,
  minutesOfClock,
} from '@hvac-zone-control/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CopyDayDialog } from '../components/schedule/CopyDayDialog';
import { SlotDialog } from '../components/schedule/SlotDialog';
import { SlotRow } from '../components/schedule/SlotRow';
import { Missing } from '../components/system/Missing';
import { MainButton, TextButton } from '../components/ui/buttons';
import { Problem } from '../components/ui/Field';
import { Card } from '../components/ui/layout';
import { Screen, TopBar } from '../components/ui/Screen';
import { Empty, Outdated, Unloaded } from '../components/ui/states';
import { Tabs } from '../components/ui/Tabs';
import { ToggleRow } from '../components/ui/Toggle';
import { WEEKDAYS, atHome, isElsewhere, zoneLabel } from '../helpers/timeText';
import { useAction } from '../hooks/useAction';
import { useRefetchOn } from '../hooks/useRefetchOn';
import { useZone } from '../hooks/useSystem';
import { useScheduleQuery } from '../store/records';
import { selectReadOnly } from '../store/selectors';
import { saveSchedule } from '../store/systemActions';

const zoneOf = ({ system, zone, tempUnit }) => ({
  name: zone.name,
  version: zone.scheduleVersion,
  today: atHome(system.lastSeenAt).day(),
  clock: isElsewhere(system.lastSeenAt) ? ` Times are ${zoneLabel(system.timeZone)}.` : '',
  tempUnit,
});

function slotAfter(slots, weekday) {
  const lastEnd = slots.length ? minutesOfClock(slots[slots.length - 1].end) : 7 * 60;
  const start = Math.min(lastEnd, 22 * 60);
  return { weekday, start: clockOfMinutes(start), end: clockOfMinutes(start + 120), targetC: 21 };
}

function ScheduleEditor({ zoneId, zone, query, header }) {
  const schedule = query.currentData;
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const [run, busy] = useAction();
  const [weekday, setWeekday] = useState(zone.today);
  const [dialog, setDialog] = useState(null);
  const [refusedDay, setRefusedDay] = useState(null);

  const day = WEEKDAYS.find(({ value }) => value === weekday);
  const slots = schedule.slots.filter((slot) => slot.weekday === weekday);
  const full = slots.length >= MAX_SLOTS_PER_DAY;
  const locked = readOnly || busy;
  const saving = (changes) => saveSchedule(zoneId, { ...schedule, ...changes });
  const without = (list, slot) => list.filter(({ id }) => id !== slot.id);
  const add = () =>
    full ? setRefusedDay(weekday) : setDialog({ slot: slotAfter(slots, weekday) });
  const close = () => setDialog(null);

  const footer = (
    <>
      <Problem>{full && refusedDay === weekday ? SLOT_LIMIT_MESSAGE : null}</Problem>
      <MainButton disabled={locked} onPress={add}>
        Add slot
      </MainButton>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Outdated query={query} />
      <Card>
        <ToggleRow
          title="Schedule on"
          note={`Outside its slots the zone is off.${zone.clock}`}
          value={schedule.enabled}
          pending={busy}
          disabled={locked}
          onChange={(enabled) => run(saving({ enabled }))}
        />
      </Card>
      <Tabs label="Weekday" kind="body" choices={WEEKDAYS} value={weekday} onChange={setWeekday} />
      {slots.map((slot) => (
        <SlotRow
          key={slot.id}
          slot={slot}
          tempUnit={zone.tempUnit}
          disabled={locked}
          onEdit={() => setDialog({ slot })}
          onDelete={() => run(saving({ slots: without(schedule.slots, slot) }))}
        />
      ))}
      {slots.length ? (
        <TextButton disabled={locked} onPress={() => setDialog({ copy: true })}>
          Copy to other days
        </TextButton>
      ) : (
        <Empty
          icon="calendar-clock"
          title={`No slots on ${day.name}`}
          note="Add the hours in which this zone should run."
        />
      )}
      {dialog?.slot ? (
        <SlotDialog
          title={`${dialog.slot.id ? 'Edit' : 'New'} slot, ${day.name}`}
          slot={dialog.slot}
          others={without(slots, dialog.slot)}
          tempUnit={zone.tempUnit}
          onSave={(slot) =>
            dispatch(saving({ slots: [...without(schedule.slots, dialog.slot), slot] }))
          }
          onClose={close}
        />
      ) : null}
      {dialog?.copy ? (
        <CopyDayDialog
          day={day}
          onCopy={(weekdays) =>
            dispatch(saving({ slots: copyDay(schedule.slots, weekday, weekdays) }))
          }
          onClose={close}
        />
      ) : null}
    </Screen>
  );
}

export function ScheduleScreen({ route }) {
  const { zoneId } = route.params;
  const zone = useZone(zoneId, zoneOf);
  const query = useScheduleQuery(zoneId);
  useRefetchOn(query, zone?.version);
  if (!zone) return <Missing what="Zone" />;
  const header = <TopBar title={`${zone.name} schedule`} />;
  return query.currentData ? (
    <ScheduleEditor zoneId={zoneId} zone={zone} query={query} header={header} />
  ) : (
    <Screen header={header}>
      <Unloaded query={query} what="the schedule" />
    </Screen>
  );
}
