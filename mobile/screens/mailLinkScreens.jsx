import { confirmEmailSchema, passwordResetSchema, stopEmailSchema } from '@hvac-zone-control/core';
import { MailLinkPage } from '../components/alerts/MailLinkPage';
import { Field } from '../components/ui/Field';

export function ConfirmEmailScreen({ route }) {
  return (
    <MailLinkPage
      title="Alerts by email"
      text="Confirm that you want your alarms at this address. It can then also reset your password."
      submitLabel="Confirm"
      doneText="Your address is confirmed. Alarms will be emailed to it."
      schema={confirmEmailSchema}
      initialValues={{ token: route.params?.token }}
      send={(client, { token }) => client.confirmEmail(token)}
    />
  );
}

export function StopEmailScreen({ route }) {
  return (
    <MailLinkPage
      title="Stop the emails?"
      text="No more alarms will be emailed to you, not even frost."
      submitLabel="Stop the emails"
      doneText="The emails have stopped. You can switch them on again in Settings."
      schema={stopEmailSchema}
      initialValues={{ key: route.params?.key }}
      send={(client, { key }) => client.stopEmailByKey(key)}
    />
  );
}

export function ResetPasswordScreen({ route }) {
  return (
    <MailLinkPage
      title="Reset password"
      text="A new password signs out every phone, and ends your phone feed, API tokens and open invitations."
      submitLabel="Set the password"
      doneText="Your password is set. Sign in with it, and subscribe again if you used the phone feed."
      schema={passwordResetSchema}
      initialValues={{ token: route.params?.token, newPassword: '' }}
      send={(client, reset) => client.resetPassword(reset)}
    >
      {(form) => (
        <Field
          form={form}
          name="newPassword"
          label="New password"
          hint="At least 8 characters"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
        />
      )}
    </MailLinkPage>
  );
}
