import { allows } from '@hvac-zone-control/core';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useSystem } from '../../hooks/useSystem';
import { selectConfirmedSystems, selectReadOnly } from '../../store/selectors';
import { TextButton } from '../ui/buttons';
import { AwayDialog } from './AwayDialog';

function DialogButton({ label, tone, systemIds }) {
  const readOnly = useSelector(selectReadOnly);
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton tone={tone} disabled={readOnly} onPress={() => setOpen(true)}>
        {label}
      </TextButton>
      {open ? <AwayDialog systemIds={systemIds} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

/** For System's top bar, which lies on the dusk sky in both themes. */
export function AwayButton({ systemId }) {
  const allowed = useSystem(systemId, ({ system }) => allows(system, 'editPlan'));
  return allowed ? <DialogButton label="Away" tone="accentFill" systemIds={[systemId]} /> : null;
}

const selectPlannableIds = (state) =>
  selectConfirmedSystems(state)
    .filter((system) => allows(system, 'editPlan'))
    .map(({ id }) => id);

export function AwayAllButton() {
  const ids = useSelector(selectPlannableIds, shallowEqual);
  return ids.length > 1 ? <DialogButton label="All away" systemIds={ids} /> : null;
}
