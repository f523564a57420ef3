import { forgotPasswordSchema, record } from '@hvac-zone-control/core';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { serverField } from '../../helpers/serverField';
import { callSignedOut } from '../../store/alertActions';
import { TextButton } from '../ui/buttons';
import { Field } from '../ui/Field';
import { FormDialog } from '../ui/formDialogs';
import { Callout } from '../ui/states';

const SCHEMA = record({ ...forgotPasswordSchema.fields, serverUrl: serverField });

const sentText = (email) =>
  `If ${email} was confirmed for alerts, a link is on its way. If none comes, ask whoever runs your server to reset your password.`;

/** Welcome's way to a reset link. `email` and `serverUrl` are what has been typed there. */
export function ForgotPassword({ email, serverUrl }) {
  const dispatch = useDispatch();
  const [open, setOpen] = useState(false);
  const [askedFor, setAskedFor] = useState(null);

  async function ask(values) {
    await dispatch(
      callSignedOut((client) => client.forgotPassword(values.email), values.serverUrl),
    );
    setAskedFor(values.email);
  }

  return (
    <>
      {askedFor ? (
        <Callout icon="information-outline" tone="accent" text={sentText(askedFor)} />
      ) : null}
      <TextButton onPress={() => setOpen(true)}>Forgot password</TextButton>
      {open ? (
        <FormDialog
          title="Reset your password"
          submitLabel="Send a link"
          schema={SCHEMA}
          initialValues={{ email, serverUrl }}
          fieldOfCode={{ unreachable: 'serverUrl' }}
          onSubmit={ask}
          onClose={() => setOpen(false)}
        >
          {(form) => (
            <>
              <Field
                form={form}
                name="email"
                label="Email"
                inputMode="email"
                autoCapitalize="none"
                autoFocus
              />
              <Field
                form={form}
                name="serverUrl"
                label="Server"
                inputMode="url"
                autoCapitalize="none"
              />
            </>
          )}
        </FormDialog>
      ) : null}
    </>
  );
}
