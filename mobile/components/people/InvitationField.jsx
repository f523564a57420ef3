import { Field } from '../ui/Field';

export function InvitationField(props) {
  return <Field label="Invitation" autoCapitalize="characters" autoComplete="off" {...props} />;
}
