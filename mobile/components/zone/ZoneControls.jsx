import { allows, formatDegrees, formatDuration } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { timeLeft } from '../../helpers/spanText';
import { nextText, zoneLook } from '../../helpers/zoneText';
import { useZone } from '../../hooks/useSystem';
import { changeZone } from '../../store/controlActions';
import { space } from '../../theme';
import { Chip } from '../ui/buttons';
import { Card, Row, Rule } from '../ui/layout';
import { Spinner } from '../ui/Spinner';
import { ToggleRow } from '../ui/Toggle';
import { AppText } from '../ui/AppText';
import { TargetDial } from './TargetDial';
import { ZoneNotes } from './ZoneNotes';

const RUN_MINUTES = [30, 60, 120, 240];

function statusNote(view) {
  const { system, zone, canControl } = view;
  if (!canControl) return 'Last known state';
  if (!system.power) return 'Applies when power is on';
  const { label, detail } = zoneLook(system, zone);
  const next = nextText(view);
  const lines = [
    detail ? `${label}. ${detail}` : label,
    zone.heldOpen && 'The equipment keeps this zone open while it runs',
    next && `Next: ${next}`,
  ];
  return lines.filter(Boolean).join('\n');
}

function controlsOf(view) {
  const { system, zone, canControl, canAdjust, now, tempUnit } = view;
  return {
    on: zone.on,
    note: statusNote(view),
    reading: zone.targetC === null && formatDegrees(zone.ambientC, tempUnit),
    timer: zone.timerUntil && timeLeft(zone.timerUntil, now),
    valveOpen:
      system.type === 'floor_gen2' && allows(system, 'controlSystem') ? zone.valveOpen : null,
    usable: canControl && zone.reported,
    canAdjust,
    switching: zone.pending?.on,
    timing: Boolean(zone.timerUntil && zone.pending?.timerUntil),
    turningValve: zone.pending?.valveOpen,
  };
}

export function ZoneControls({ zoneId }) {
  const dispatch = useDispatch();
  const zone = useZone(zoneId, controlsOf);
  if (!zone) return null;
  const change = (fields) => dispatch(changeZone(zoneId, fields));
  return (
    <Card>
      {zone.reading ? (
        <View style={styles.reading}>
          <AppText kind="dial">{zone.reading}</AppText>
          <AppText kind="caption" tone="caption">
            This zone has no thermostat
          </AppText>
        </View>
      ) : (
        <TargetDial zoneId={zoneId} />
      )}
      <ZoneNotes zoneId={zoneId} />
      <Rule />
      <ToggleRow
        title="Zone on"
        note={zone.note}
        value={zone.on}
        pending={zone.switching}
        disabled={!zone.usable}
        onChange={(on) => change({ on })}
      />
      {zone.valveOpen === null ? null : (
        <ToggleRow
          title="Valve open"
          value={zone.valveOpen}
          pending={zone.turningValve}
          disabled={!zone.usable || !zone.canAdjust}
          onChange={(valveOpen) => change({ valveOpen })}
        />
      )}
      <Row style={styles.runFor}>
        <AppText kind="caption" tone={zone.timer ? 'accent' : 'caption'}>
          {zone.timer ? `Run for · ${zone.timer}` : 'Run for'}
        </AppText>
        <Spinner active={zone.timing} />
      </Row>
      <Row wrap>
        {RUN_MINUTES.map((runForMinutes) => (
          <Chip
            key={runForMinutes}
            label={`Run for ${formatDuration(runForMinutes)}`}
            disabled={!zone.usable}
            onPress={() => change({ runForMinutes })}
            style={styles.run}
          >
            {formatDuration(runForMinutes)}
          </Chip>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', paddingVertical: space.padding },
  runFor: { marginTop: 4 },
  run: { flexGrow: 1 },
});
