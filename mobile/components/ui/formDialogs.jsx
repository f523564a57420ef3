import { nameSchema, record } from '@hvac-zone-control/core';
import { useForm } from '../../hooks/useForm';
import { MainButton } from './buttons';
import { Field } from './Field';
import { Sheet } from './Sheet';
import { AppText } from './AppText';

/**
 * A form in a dialog that closes once `onSubmit` has worked. `children` is a function of the form,
 * and `submitLabel` may be one.
 */
export function FormDialog({
  title,
  submitLabel = 'Save',
  onSubmit,
  onClose,
  children,
  ...options
}) {
  const form = useForm({
    ...options,
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });
  const submit = (
    <MainButton small busy={form.isSubmitting} onPress={form.submitForm}>
      {typeof submitLabel === 'function' ? submitLabel(form) : submitLabel}
    </MainButton>
  );
  return (
    <Sheet
      title={title}
      holds={form.dirty}
      busy={form.isSubmitting}
      problem={form.status}
      onClose={onClose}
      action={submit}
    >
      {children(form)}
    </Sheet>
  );
}

const NO_FIELDS = record({});

export function ConfirmDialog({ text, ...dialog }) {
  return (
    <FormDialog schema={NO_FIELDS} initialValues={{}} {...dialog}>
      {() => <AppText>{text}</AppText>}
    </FormDialog>
  );
}

export function NameDialog({ name = '', hint, onSave, ...dialog }) {
  return (
    <FormDialog
      schema={nameSchema}
      initialValues={{ name }}
      basis={name}
      changedNote={`This has just been named ${name}. Save again to use your name.`}
      fieldOfCode={{ invalid: 'name', name_taken: 'name' }}
      onSubmit={(values) => onSave(values.name)}
      {...dialog}
    >
      {(form) => (
        <Field form={form} name="name" label="Name" hint={hint} autoFocus selectTextOnFocus />
      )}
    </FormDialog>
  );
}
