import { array, object } from 'yup';
import { WEEKDAYS } from '../../helpers/timeText';
import { Chip } from '../ui/buttons';
import { FormDialog } from '../ui/formDialogs';
import { Problem, errorOf } from '../ui/Field';
import { Row } from '../ui/layout';
import { AppText } from '../ui/AppText';

const schema = object({ weekdays: array().min(1, 'Choose at least one day') });

function DayChip({ form, day }) {
  const { weekdays } = form.values;
  const chosen = weekdays.includes(day.value);
  const toggled = chosen
    ? weekdays.filter((weekday) => weekday !== day.value)
    : [...weekdays, day.value];
  return (
    <Chip
      role="checkbox"
      aria-checked={chosen}
      chosen={chosen}
      onPress={() => form.setFieldValue('weekdays', toggled)}
    >
      {day.name}
    </Chip>
  );
}

export function CopyDayDialog({ day, onCopy, onClose }) {
  return (
    <FormDialog
      title={`Copy ${day.name} to`}
      submitLabel="Copy"
      schema={schema}
      initialValues={{ weekdays: [] }}
      onSubmit={({ weekdays }) => onCopy(weekdays)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Row wrap>
            {WEEKDAYS.filter((other) => other !== day).map((other) => (
              <DayChip key={other.value} form={form} day={other} />
            ))}
          </Row>
          <AppText tone="caption">Their own slots are replaced.</AppText>
          <Problem>{errorOf(form, 'weekdays')}</Problem>
        </>
      )}
    </FormDialog>
  );
}
