import { nameSchema, record } from '@hvac-zone-control/core';
import { useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, ThemeProvider, useTheme } from 'react-native-paper';
import { useForm } from '../../hooks/useForm';
import { radius, space } from '../../theme';
import { IconButton, MainButton, TextButton } from './buttons';
import { Field, Problem } from './Field';
import { Glyph } from './Glyph';
import { Fill, Row } from './layout';
import { Touch } from './Touch';
import { Words } from './Words';

/**
 * A Paper dialog, shown while it is mounted. The Modal around it keeps the keyboard's focus inside
 * and takes Escape and Android's back button. With `holds`, a stray tap outside does not close it.
 */
export function Sheet({ title, holds, closeLabel = 'Cancel', onClose, action, children }) {
  const theme = useTheme();
  // A field's label is drawn on the theme's background, which here is the dialog's own.
  const inner = { ...theme, colors: { ...theme.colors, background: theme.palette.card } };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Dialog visible dismissable={!holds} onDismiss={onClose} style={styles.dialog}>
            <Words kind="heading" role="heading" style={styles.title}>
              {title}
            </Words>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <ThemeProvider theme={inner}>{children}</ThemeProvider>
            </ScrollView>
            <Row wrap style={styles.actions}>
              <TextButton onPress={onClose}>{closeLabel}</TextButton>
              {action}
            </Row>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A form in a dialog that closes once `onSubmit` has worked. `children` is a function of the form. */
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
      {submitLabel}
    </MainButton>
  );
  return (
    <Sheet title={title} holds={form.dirty} onClose={onClose} action={submit}>
      {children(form)}
      <Problem>{form.status}</Problem>
    </Sheet>
  );
}

const NO_FIELDS = record({});

export function ConfirmDialog({ text, ...dialog }) {
  return (
    <FormDialog schema={NO_FIELDS} initialValues={{}} {...dialog}>
      {() => <Words>{text}</Words>}
    </FormDialog>
  );
}

export function NameDialog({ name = '', hint, onSave, ...dialog }) {
  return (
    <FormDialog
      schema={nameSchema}
      initialValues={{ name }}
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

/** An item is `{label, icon, disabled?}` with `onPress`, or a `dialog(onClose)` that it opens. */
export function ActionSheet({ title, note, items, onClose }) {
  const [opened, setOpened] = useState(null);
  const dialog = items.find((item) => (item.key ?? item.label) === opened)?.dialog;
  if (dialog) return dialog(onClose);

  function choose(item) {
    if (item.dialog) return setOpened(item.key ?? item.label);
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} closeLabel="Close" onClose={onClose}>
      {note ? <Words tone="caption">{note}</Words> : null}
      <View>
        {items.map((item) => (
          <Touch
            key={item.key ?? item.label}
            label={item.label}
            disabled={item.disabled}
            onPress={() => choose(item)}
          >
            <Row style={styles.item}>
              <Glyph name={item.icon} tone="caption" />
              <Fill>
                <Words>{item.label}</Words>
              </Fill>
            </Row>
          </Touch>
        ))}
      </View>
    </Sheet>
  );
}

export function MenuButton({ label, tone, ...sheet }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        tone={tone}
        onPress={() => setOpen(true)}
        style={styles.menu}
      />
      {open ? <ActionSheet {...sheet} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: radius.card,
  },
  title: { paddingHorizontal: 20, paddingTop: 0 },
  content: { gap: space.gap, paddingHorizontal: 20, paddingVertical: space.gap },
  actions: {
    justifyContent: 'flex-end',
    columnGap: space.padding,
    paddingHorizontal: 20,
    paddingTop: 4,
    paddingBottom: space.padding,
  },
  item: { columnGap: space.gap },
  menu: { marginRight: -space.gap },
});
