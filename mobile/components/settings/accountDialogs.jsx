import { passwordChangeSchema } from '@hvac-zone-control/core';
import { useDispatch } from 'react-redux';
import { messageShown } from '../../store/messagesSlice';
import { changePassword, deleteAccount, signOut } from '../../store/sessionActions';
import { ConfirmDialog, FormDialog } from '../ui/formDialogs';
import { Field } from '../ui/Field';

const SECRET = { secureTextEntry: true, autoCapitalize: 'none' };

export function PasswordDialog({ onClose }) {
  const dispatch = useDispatch();
  async function change(passwords) {
    await dispatch(changePassword(passwords));
    dispatch(messageShown({ text: 'Password changed. Other phones must sign in again' }));
  }
  return (
    <FormDialog
      title="Change password"
      schema={passwordChangeSchema}
      initialValues={{ password: '', newPassword: '' }}
      fieldOfCode={{ wrong_password: 'password' }}
      onSubmit={change}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Field
            form={form}
            name="password"
            label="Current password"
            autoComplete="current-password"
            autoFocus
            {...SECRET}
          />
          <Field
            form={form}
            name="newPassword"
            label="New password"
            autoComplete="new-password"
            hint="At least 8 characters"
            {...SECRET}
          />
        </>
      )}
    </FormDialog>
  );
}

export function SignOutDialog({ onClose }) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      title="Sign out?"
      text="This phone stops getting alarms. Schedules keep running, and other phones stay signed in."
      submitLabel="Sign out"
      onSubmit={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}

export function DeleteAccountDialog({ onClose }) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      title="Delete account?"
      text="Every system is removed, with its schedules, history and alarms, for everyone who uses this sign-in. This cannot be undone."
      submitLabel="Delete"
      onSubmit={() => dispatch(deleteAccount())}
      onClose={onClose}
    />
  );
}
