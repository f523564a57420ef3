import { MAX_SLOTS_PER_DAY, SLOT_LIMIT_MESSAGE } from '@hvac-zone-control/core';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { hoursOf, newSlotAmong } from '../../helpers/schedules';
import { WEEKDAYS } from '../../helpers/timeText';
import { useAction } from '../../hooks/useAction';
import { messageShown } from '../../store/messagesSlice';
import { deleteSlots, saveSchedule } from '../../store/scheduleActions';
import { AppText } from '../ui/AppText';
import { Chip, MainButton } from '../ui/buttons';
import { Problem } from '../ui/Field';
import { Card, Row } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { ToggleRow } from '../ui/Toggle';
import { CopyDayDialog, CopyWeekDialog } from './copyDialogs';
import { LastSlotDialog } from './LastSlotDialog';
import { ReadyWeeks } from './ReadyWeeks';
import { SlotDialog } from './SlotDialog';
import { SlotRow } from './SlotRow';
import { WeekStrip } from './WeekStrip';

/** One zone's `schedule`. Children go above it. */
export function ScheduleEditor({ zone, schedule, readOnly, header, children }) {
  const dispatch = useDispatch();
  const [run, busy] = useAction();
  const [weekday, setWeekday] = useState(zone.today);
  const [{ Dialog, ...details }, setDialog] = useState({});
  const [refusedDay, setRefusedDay] = useState(null);

  const day = WEEKDAYS.find(({ value }) => value === weekday);
  const slots = schedule.slots.filter((slot) => slot.weekday === weekday);
  const full = slots.length >= MAX_SLOTS_PER_DAY;
  const empty = schedule.slots.length === 0;
  const locked = readOnly || busy;
  const save = (changes) => run(saveSchedule(zone.id, { ...schedule, ...changes }));
  const edit = (slot) => setDialog({ Dialog: SlotDialog, slot });
  const add = () => (full ? setRefusedDay(weekday) : edit(newSlotAmong(slots, zone.cools)));

  async function switchSchedule(enabled) {
    if (!(await save({ enabled })) || enabled || !zone.staysOn) return;
    dispatch(messageShown({ text: `${zone.name} stays on until you switch it off` }));
  }

  function remove(removed, text) {
    const deletion = deleteSlots(zone.id, schedule, { slots: removed, text });
    const endsSchedule = schedule.enabled && removed.length === schedule.slots.length;
    if (endsSchedule && zone.staysOn) setDialog({ Dialog: LastSlotDialog, deletion });
    else run(deletion);
  }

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
      {children}
      <Card>
        <ToggleRow
          title="Schedule on"
          note={`Outside its slots the zone is off.${zone.clockNote}`}
          value={schedule.enabled}
          pending={busy}
          disabled={locked}
          onChange={switchSchedule}
        />
      </Card>
      {empty ? (
        <ReadyWeeks
          cools={zone.cools}
          disabled={locked}
          onChoose={(week) => save({ enabled: true, slots: week })}
        />
      ) : null}
      <WeekStrip
        schedule={schedule}
        weekday={weekday}
        cooling={zone.cooling}
        tempUnit={zone.tempUnit}
        onChoose={setWeekday}
      />
      <AppText kind="heading" role="heading">
        {slots.length ? day.name : `No slots on ${day.name}`}
      </AppText>
      {slots.map((slot) => (
        <SlotRow
          key={slot.id}
          slot={slot}
          tempUnit={zone.tempUnit}
          disabled={locked}
          onEdit={() => edit(slot)}
          onDelete={() => remove([slot], `Deleted ${day.label} ${hoursOf(slot)}`)}
        />
      ))}
      {empty ? null : (
        <Row wrap>
          <Chip
            disabled={locked || !slots.length}
            onPress={() => setDialog({ Dialog: CopyDayDialog })}
          >
            Copy to other days
          </Chip>
          {zone.isOnlyZone ? null : (
            <Chip disabled={locked} onPress={() => setDialog({ Dialog: CopyWeekDialog })}>
              Copy to other zones
            </Chip>
          )}
          <Chip disabled={locked} onPress={() => remove(schedule.slots, 'Week cleared')}>
            Clear week
          </Chip>
        </Row>
      )}
      {Dialog ? (
        <Dialog
          zone={zone}
          schedule={schedule}
          day={day}
          {...details}
          onClose={() => setDialog({})}
        />
      ) : null}
    </Screen>
  );
}
