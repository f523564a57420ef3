import { allows, passwordChangeSchema, passwordSchema } from '@hvac-zone-control/core';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { changePassword, deleteAccount } from '../../store/accountActions';
import { useSharedWithQuery } from '../../store/householdQueries';
import { messageShown } from '../../store/messagesSlice';
import { selectConfirmedSystems } from '../../store/selectors';
import { signOut } from '../../store/sessionActions';
import { AppText } from '../ui/AppText';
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
          <AppText tone="caption">
            This signs out your other phones, and ends your phone feed, API tokens and open
            invitations.
          </AppText>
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
      text="This app stops showing alarms. Schedules, the phone feed and emails go on, and other phones stay signed in."
      submitLabel="Sign out"
      onSubmit={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}

const selectOwnSystemIds = (state) =>
  selectConfirmedSystems(state)
    .filter((system) => allows(system, 'removeSystem'))
    .map(({ id }) => id);

function WhoLosesAccess() {
  const systemIds = useSelector(selectOwnSystemIds, shallowEqual);
  const { currentData: emails, isFetching } = useSharedWithQuery(systemIds);
  const who = emails && !isFetching ? emails.join(', ') : 'Their members and guests';
  return who && systemIds.length ? (
    <AppText tone="accent">
      {who} will lose access. To keep a system going, first hand it over in People.
    </AppText>
  ) : null;
}

export function DeleteAccountDialog({ onClose }) {
  const dispatch = useDispatch();
  return (
    <FormDialog
      title="Delete account?"
      submitLabel="Delete"
      schema={passwordSchema}
      initialValues={{ password: '' }}
      fieldOfCode={{ wrong_password: 'password' }}
      onSubmit={({ password }) => dispatch(deleteAccount(password))}
      onClose={onClose}
    >
      {(form) => (
        <>
          <AppText>
            Every system that you own is removed, with its schedules, history and alarms, and you
            leave those shared with you. This cannot be undone.
          </AppText>
          <WhoLosesAccess />
          <Field
            form={form}
            name="password"
            label="Password"
            autoComplete="current-password"
            {...SECRET}
          />
        </>
      )}
    </FormDialog>
  );
}
