import { FANCOIL_SPEEDS, capitalised } from '@hvac-zone-control/core';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { asChoices } from '../../helpers/statusText';
import { useSystem } from '../../hooks/useSystem';
import { setSystem } from '../../store/controlActions';
import { ChoiceField } from '../ui/ChoiceField';
import { Card, Fill, Row } from '../ui/layout';
import { AppText } from '../ui/AppText';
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
            <AppText kind="caption" tone="caption">
              The unit follows zone demand
            </AppText>
          </Fill>
        )}
        {has.fancoil ? (
          <SystemChoice
            systemId={systemId}
            field="fancoilSpeed"
            label="Fan speed"
            values={FANCOIL_SPEEDS}
          />
        ) : null}
        <Row style={styles.power}>
          <AppText kind="caption" tone="caption">
            Power
          </AppText>
          <PowerToggle systemId={systemId} label="Power" />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ power: { columnGap: 0 } });
