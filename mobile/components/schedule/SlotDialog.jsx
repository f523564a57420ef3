import { readTypedTarget, slotFormSchema, temperatureDigits } from '@hvac-zone-control/core';
import { View } from 'react-native';
import { FormDialog } from '../ui/formDialogs';
import { Field, Problem, errorOf } from '../ui/Field';
import { Fill, Row } from '../ui/layout';
import { AppText } from '../ui/AppText';
import { TimeInput } from './TimeInput';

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

/** Adds or edits `slot`, among the `others` of its day. */
export function SlotDialog({ title, slot, others, tempUnit, onSave, onClose }) {
  const shown = temperatureDigits(slot.targetC, tempUnit);
  const save = ({ start, end, target }) =>
    onSave({
      weekday: slot.weekday,
      start,
      end,
      // A target that was not touched stays, though its Fahrenheit number may stand for another too.
      targetC: target === shown ? slot.targetC : readTypedTarget(target, tempUnit),
    });
  return (
    <FormDialog
      title={title}
      schema={slotFormSchema(others, tempUnit)}
      initialValues={{ start: slot.start, end: slot.end, target: shown }}
      onSubmit={save}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TimeField form={form} name="start" label="Start" />
          <TimeField form={form} name="end" label="End" />
          <Field
            form={form}
            name="target"
            label={`Target (°${tempUnit})`}
            inputMode="decimal"
            selectTextOnFocus
          />
        </>
      )}
    </FormDialog>
  );
}
