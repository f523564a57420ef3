import { readTypedTarget, record, targetText, typedTarget } from '@hvac-zone-control/core';
import { useDispatch, useSelector } from 'react-redux';
import { USUAL_TARGETS } from '../../helpers/schedules';
import { useSystem } from '../../hooks/useSystem';
import { addCoolTargets } from '../../store/scheduleActions';
import { selectTempUnit } from '../../store/selectors';
import { TargetFields } from '../schedule/TargetFields';
import { AppText } from '../ui/AppText';
import { FormDialog } from '../ui/formDialogs';

export function CoolTargetsDialog({ systemId, onClose }) {
  const dispatch = useDispatch();
  const tempUnit = useSelector(selectTempUnit);
  const names = useSystem(systemId, ({ system }) =>
    system.zones.filter((zone) => zone.lacksCoolTargets).map((zone) => zone.name),
  );
  return (
    <FormDialog
      title="Cooling targets"
      submitLabel="Add to all"
      schema={record({ cool: typedTarget(tempUnit) })}
      initialValues={{ cool: targetText(USUAL_TARGETS.coolTargetC, tempUnit) }}
      onSubmit={({ cool }) => dispatch(addCoolTargets(systemId, readTypedTarget(cool, tempUnit)))}
      onClose={onClose}
    >
      {(form) => (
        <>
          <AppText>
            {`Some slots in ${names.join(', ')} have one target, so those rooms are cooled down to it. Give them one for cooling; their heating targets stay.`}
          </AppText>
          <TargetFields form={form} labels={{ cool: 'Cool to' }} tempUnit={tempUnit} />
        </>
      )}
    </FormDialog>
  );
}
