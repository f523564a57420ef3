import {
  editedTarget,
  isOvernight,
  placeSlot,
  slotFormSchema,
  targetText,
} from '@hvac-zone-control/core';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { EVERY_DAY, WEEKEND, WORKDAYS } from '../../helpers/schedules';
import { saveSchedule } from '../../store/scheduleActions';
import { AppText } from '../ui/AppText';
import { Problem, errorOf } from '../ui/Field';
import { FormDialog } from '../ui/formDialogs';
import { Fill, Row } from '../ui/layout';
import { Callout } from '../ui/states';
import { ChipChoice } from '../ui/Tabs';
import { TimeInput } from '../ui/TimeInput';
import { TargetFields } from './TargetFields';

const ONE_TARGET = { target: 'Target' };
const BOTH_TARGETS = { target: 'Heat to', coolTarget: 'Cool to' };

function TimeField({ form, name, label }) {
  return (
    <View>
      <Row>
        <Fill>
          <AppText>{label}</AppText>
        </Fill>
        <TimeInput
          label={label}
          value={form.values[name]}
          onChange={(clock) => form.setFieldValue(name, clock)}
        />
      </Row>
      <Problem>{errorOf(form, name)}</Problem>
    </View>
  );
}

function DaysField({ form, day }) {
  const groups = [
    [day.label, [day.value]],
    WEEKEND.includes(day.value) ? ['Weekend', WEEKEND] : ['Weekdays', WORKDAYS],
    ['Every day', EVERY_DAY],
  ];
  return (
    <ChipChoice
      label="Days"
      choices={groups.map(([label, weekdays]) => ({ label, value: weekdays.join() }))}
      value={form.values.weekdays.join()}
      onChange={(value) => form.setFieldValue('weekdays', value.split(',').map(Number))}
    />
  );
}

/** Edits `slot`, or adds it if it has no id, on its `day` or on more. */
export function SlotDialog({ zone, schedule, day, slot, onClose }) {
  const dispatch = useDispatch();
  const { tempUnit } = zone;
  const edited = slot.id ? slot : null;
  const isFirst = schedule.slots.length === 0;
  const needsCoolTarget = slot.coolTargetC != null;

  function save({ target, coolTarget, ...times }) {
    const { kept, added } = placeSlot(schedule.slots, edited, {
      ...times,
      targetC: editedTarget(target, slot.targetC, tempUnit),
      coolTargetC: editedTarget(coolTarget, slot.coolTargetC, tempUnit),
    });
    const enabled = schedule.enabled || isFirst;
    return dispatch(saveSchedule(zone.id, { ...schedule, enabled, slots: [...kept, ...added] }));
  }

  return (
    <FormDialog
      title={`${edited ? 'Edit' : 'New'} slot, ${day.name}`}
      submitLabel={({ values }) => (isOvernight(values) ? 'Save as two slots' : 'Save')}
      schema={slotFormSchema({ slots: schedule.slots, edited, tempUnit, needsCoolTarget })}
      initialValues={{
        weekdays: [day.value],
        start: slot.start,
        end: slot.end,
        target: targetText(slot.targetC, tempUnit),
        coolTarget: targetText(slot.coolTargetC, tempUnit),
      }}
      basis={schedule.version}
      onSubmit={save}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TimeField form={form} name="start" label="Start" />
          <TimeField form={form} name="end" label="End" />
          {isOvernight(form.values) ? (
            <Callout
              icon="weather-night"
              tone="caption"
              text={`This runs past midnight, so it takes two slots: ${form.values.start}–24:00, and 00:00–${form.values.end} the next day.`}
            />
          ) : null}
          <TargetFields
            form={form}
            labels={zone.cools || needsCoolTarget ? BOTH_TARGETS : ONE_TARGET}
            tempUnit={tempUnit}
          />
          <DaysField form={form} day={day} />
          {isFirst ? (
            <AppText kind="caption" tone="caption">
              Saving switches the schedule on. Outside its slots the zone is off.
            </AppText>
          ) : null}
        </>
      )}
    </FormDialog>
  );
}
