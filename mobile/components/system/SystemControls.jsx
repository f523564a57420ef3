import { FANCOIL_SPEEDS, capitalised } from '@hvac-zone-control/core';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { asChoices } from '../../helpers/statusWords';
import { useSystem } from '../../hooks/useSystem';
import { setSystem } from '../../store/controlActions';
import { ChoiceField } from '../ui/ChoiceField';
import { Card, Fill, Row } from '../ui/layout';
import { Words } from '../ui/Words';
import { PowerToggle } from './PowerToggle';

function SystemChoice({ systemId, field, label, values }) {
  const dispatch = useDispatch();
  const choice = useSystem(systemId, ({ system, canControl }) => ({
    value: system[field],
    shown: system[field] ? capitalised(system[field]) : '–',
    pending: system.pending?.[field],
    disabled: !canControl,
  }));
  return (
    <Fill>
      <ChoiceField
        label={label}
        choices={asChoices(values)}
        onChange={(value) => dispatch(setSystem(systemId, field, value))}
        {...choice}
      />
    </Fill>
  );
}

export function SystemControls({ systemId }) {
  const has = useSystem(systemId, ({ system }) => ({
    modes: system.supportsModeControl && system.modes,
    fancoil: system.hasFancoil,
  }));
  if (!has) return null;
  return (
    <Card>
      <Row>
        {has.modes ? (
          <SystemChoice systemId={systemId} field="mode" label="Mode" values={has.modes} />
        ) : (
          <Fill>
            <Words kind="caption" tone="caption">
              The unit follows zone demand
            </Words>
          </Fill>
        )}
        {has.fancoil ? (
          <SystemChoice
            systemId={systemId}
            field="fancoilSpeed"
            label="Fan coil"
            values={FANCOIL_SPEEDS}
          />
        ) : null}
        <Row style={styles.power}>
          <Words kind="caption" tone="caption">
            Power
          </Words>
          <PowerToggle systemId={systemId} label="Power" />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ power: { columnGap: 0 } });
