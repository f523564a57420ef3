import { copyDay, countOf, systemIdOf } from '@hvac-zone-control/core';
import { useDispatch } from 'react-redux';
import { array, object } from 'yup';
import { WEEKEND, WORKDAYS } from '../../helpers/schedules';
import { WEEKDAYS } from '../../helpers/timeText';
import { useSystem } from '../../hooks/useSystem';
import { messageShown } from '../../store/messagesSlice';
import { copySchedule, saveSchedule } from '../../store/scheduleActions';
import { AppText } from '../ui/AppText';
import { CheckChips } from '../ui/CheckChips';
import { FormDialog } from '../ui/formDialogs';

function CopyDialog({ what, choices, noteOn, onCopy, ...dialog }) {
  return (
    <FormDialog
      submitLabel="Copy"
      schema={object({ chosen: array().min(1, `Choose at least one ${what}`) })}
      initialValues={{ chosen: [] }}
      changedNote="Someone else has just changed a schedule. Check it, then copy again."
      onSubmit={({ chosen }) => onCopy(chosen)}
      {...dialog}
    >
      {(form) => (
        <>
          <CheckChips form={form} name="chosen" choices={choices} />
          <AppText tone="caption">{noteOn(form.values.chosen)}</AppText>
        </>
      )}
    </FormDialog>
  );
}

export function CopyDayDialog({ zone, schedule, day, onClose }) {
  const dispatch = useDispatch();
  const others = (weekdays) => weekdays.filter((weekday) => weekday !== day.value);
  const choices = [
    { label: 'Weekdays', values: others(WORKDAYS) },
    { label: 'Weekend', values: others(WEEKEND) },
    ...WEEKDAYS.map(({ name, value }) => ({ label: name, values: others([value]) })),
  ];
  const copiedTo = (weekdays) => ({
    ...schedule,
    slots: copyDay(schedule.slots, day.value, weekdays),
  });
  return (
    <CopyDialog
      title={`Copy ${day.name} to`}
      what="day"
      choices={choices.filter(({ values }) => values.length)}
      noteOn={() => 'Their own slots are replaced.'}
      basis={schedule.version}
      onCopy={(weekdays) => dispatch(saveSchedule(zone.id, copiedTo(weekdays)))}
      onClose={onClose}
    />
  );
}

export function CopyWeekDialog({ zone, schedule, onClose }) {
  const dispatch = useDispatch();
  const others = useSystem(systemIdOf(zone.id), ({ system }) =>
    system.zones.filter(({ id }) => id !== zone.id),
  );
  const among = (zoneIds) => others.filter(({ id }) => zoneIds.includes(id));

  function noteOn(zoneIds) {
    const running = among(zoneIds).filter((other) => other.scheduleEnabled);
    const effect = `They get this whole week, with the schedule ${schedule.enabled ? 'on' : 'off'}.`;
    return running.length
      ? `${effect} It replaces the one now running in ${running.map(({ name }) => name).join(', ')}.`
      : `${effect} Their own slots are replaced.`;
  }

  async function copy(zoneIds) {
    await dispatch(copySchedule(zone.id, schedule, among(zoneIds)));
    dispatch(messageShown({ text: `Week copied to ${countOf(zoneIds.length, 'zone')}` }));
  }

  return (
    <CopyDialog
      title="Copy this week to"
      what="zone"
      choices={[
        { label: 'All zones', values: others.map(({ id }) => id) },
        ...others.map(({ id, name }) => ({ label: name, values: [id] })),
      ]}
      noteOn={noteOn}
      basis={[schedule.version, ...others.map((other) => other.scheduleVersion)].join()}
      onCopy={copy}
      onClose={onClose}
    />
  );
}
