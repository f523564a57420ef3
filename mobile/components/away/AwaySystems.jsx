import { AppText } from '../ui/AppText';
import { CheckChips } from '../ui/CheckChips';

const namesOf = (systems) => systems.map(({ name }) => name).join(', ');

/** Which of several `systems` get the form's Away, and what becomes of any that they have. */
export function AwaySystems({ form, systems }) {
  const alreadyAway = systems.filter(({ away }) => away);
  const replaced = alreadyAway.filter(({ id }) => form.values.systemIds.includes(id));
  const kept = alreadyAway.filter((system) => !replaced.includes(system));
  return (
    <>
      <CheckChips
        form={form}
        name="systemIds"
        choices={[
          { label: 'All systems', values: systems.map(({ id }) => id) },
          ...systems.map(({ id, name }) => ({ label: name, values: [id] })),
        ]}
      />
      {kept.length ? (
        <AppText kind="note">{`The Away already set for ${namesOf(kept)} stays as it is.`}</AppText>
      ) : null}
      {replaced.length ? (
        <AppText kind="note" tone="warning">
          {`This replaces the Away already set for ${namesOf(replaced)}.`}
        </AppText>
      ) : null}
    </>
  );
}
