import { TOKEN_ACCESS, capitalised, newTokenSchema } from '@hvac-zone-control/core';
import { useIsFocused } from '@react-navigation/native';
import moment from 'moment';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { asChoices } from '../../helpers/statusText';
import { useRefetchOn } from '../../hooks/useRefetchOn';
import { createToken, revokeToken } from '../../store/householdActions';
import { useTokensQuery } from '../../store/householdQueries';
import { AppText } from '../ui/AppText';
import { ConfirmMenu } from '../ui/ConfirmMenu';
import { CreateDialog } from '../ui/CreateDialog';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { SectionRow } from '../ui/Section';
import { ShareDialog } from '../ui/ShareDialog';
import { ChipChoice } from '../ui/Tabs';

const ACCESS_NOTES = {
  read: 'It sees your systems, their schedules, history and alarms, and changes nothing.',
  control: 'It can do what a member can, and nothing to your account or its people.',
};

function NewTokenDialog({ onClose }) {
  const dispatch = useDispatch();
  const showToken = ({ name, token }) => (
    <ShareDialog title={`Token for ${name}`} text={token} onClose={onClose}>
      <AppText tone="caption">It is shown only now. Keep it as you would a password.</AppText>
      <AppText kind="label" selectable>
        {token}
      </AppText>
    </ShareDialog>
  );
  return (
    <CreateDialog
      title="New API token"
      submitLabel="Create"
      schema={newTokenSchema}
      initialValues={{ name: '', access: 'read' }}
      onCreate={(values) => dispatch(createToken(values))}
      showResult={showToken}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Field form={form} name="name" label="Name" hint="Such as Hall display" autoFocus />
          <ChipChoice
            label="Access"
            choices={asChoices(TOKEN_ACCESS)}
            value={form.values.access}
            onChange={(access) => form.setFieldValue('access', access)}
          />
          <AppText tone="caption">{ACCESS_NOTES[form.values.access]}</AppText>
        </>
      )}
    </CreateDialog>
  );
}

function TokenRow({ token: { id, name, access, usedAt } }) {
  const use = usedAt ? `last used ${moment(usedAt).format('D MMM YYYY')}` : 'never used';
  const revocation = {
    label: 'Revoke',
    icon: 'delete-outline',
    question: `Revoke ${name}?`,
    text: 'Whatever uses this token stops working at once.',
    action: revokeToken(id),
  };
  return (
    <SectionRow icon="key-outline" title={name} note={`${capitalised(access)} · ${use}`}>
      <ConfirmMenu title={name} changes={[revocation]} />
    </SectionRow>
  );
}

export function TokenSettings({ disabled }) {
  const query = useTokensQuery();
  useRefetchOn(query, useIsFocused());
  const [adding, setAdding] = useState(false);
  return (
    <>
      {query.isError && !query.data ? (
        <AppText tone="caption">Your tokens could not be loaded.</AppText>
      ) : null}
      {query.data?.map((token) => (
        <TokenRow key={token.id} token={token} />
      ))}
      <ListRow
        title="New token"
        note="For a wall display or Home Assistant"
        disabled={disabled}
        onPress={() => setAdding(true)}
      />
      {adding ? <NewTokenDialog onClose={() => setAdding(false)} /> : null}
    </>
  );
}
