import { MINUTE } from '@hvac-zone-control/core';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { awayFormSchema, awayRequest, awayValues, homeNow } from '../../helpers/awayForm';
import { canCool } from '../../helpers/schedules';
import { isElsewhere, zoneLabel } from '../../helpers/timeText';
import { setAway } from '../../store/awayActions';
import { selectConfirmedSystems, selectServerNow, selectTempUnit } from '../../store/selectors';
import { AppText } from '../ui/AppText';
import { FormDialog } from '../ui/formDialogs';
import { AwayFields } from './AwayFields';
import { AwaySystems } from './AwaySystems';
import { AwayWarnings } from './AwayWarnings';

const selectThisMinute = (state) => Math.floor(selectServerNow(state) / MINUTE) * MINUTE;

function clockNote(systems) {
  if (!systems.some(({ lastSeenAt }) => isElsewhere(lastSeenAt))) return '';
  const [{ timeZone }] = systems;
  const shared = systems.every((system) => system.timeZone === timeZone);
  return shared ? ` Times are ${zoneLabel(timeZone)}.` : ' Times are on each system’s own clock.';
}

/** Sets Away for one system or more. One system's own Away is there to edit. */
export function AwayDialog({ systemIds, onClose }) {
  const dispatch = useDispatch();
  const tempUnit = useSelector(selectTempUnit);
  const now = useSelector(selectThisMinute);
  const systems = useSelector(
    (state) => selectConfirmedSystems(state).filter(({ id }) => systemIds.includes(id)),
    shallowEqual,
  );
  const only = systems.length === 1 ? systems[0] : null;
  const away = only?.away;
  const cools = systems.some(canCool);
  const chosenIn = (values) => systems.filter(({ id }) => values.systemIds.includes(id));
  // A week's holiday must not end the Away of a cabin that is shut for the winter.
  const tickedAtFirst = systems.filter((system) => system === only || !system.away);
  const wallNow = homeNow(systems[0], now);

  return (
    <FormDialog
      title="Away"
      submitLabel={away ? 'Save' : 'Set Away'}
      schema={awayFormSchema(wallNow, tempUnit)}
      initialValues={{
        systemIds: tickedAtFirst.map(({ id }) => id),
        ...awayValues(only, { now, cools, tempUnit }),
      }}
      basis={JSON.stringify(away)}
      changedNote="Someone else has just changed Away. Save again to use yours."
      onSubmit={(values) =>
        dispatch(setAway(values.systemIds, awayRequest(values, away, tempUnit)))
      }
      onClose={onClose}
    >
      {(form) => (
        <>
          <AwayWarnings systems={chosenIn(form.values)} />
          <AwayFields form={form} wallNow={wallNow} cools={cools} tempUnit={tempUnit} />
          {systems.length > 1 ? <AwaySystems form={form} systems={systems} /> : null}
          <AppText kind="caption" tone="caption">
            {`Afterwards each zone returns to its schedule, or to how it was.${clockNote(systems)}`}
          </AppText>
        </>
      )}
    </FormDialog>
  );
}
