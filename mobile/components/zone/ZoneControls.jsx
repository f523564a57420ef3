import { formatDegrees, formatDuration, zoneStatus } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ZONE_STATUS } from '../../helpers/statusText';
import { timeLeft } from '../../helpers/spanText';
import { clockOrDay } from '../../helpers/timeText';
import { useZone } from '../../hooks/useSystem';
import { changeZone, resumeSchedule } from '../../store/controlActions';
import { space } from '../../theme';
import { Chip, TextButton } from '../ui/buttons';
import { Card, Row, Rule } from '../ui/layout';
import { Spinner } from '../ui/Spinner';
import { Callout } from '../ui/states';
import { ToggleRow } from '../ui/Toggle';
import { AppText } from '../ui/AppText';
import { TargetDial } from './TargetDial';

const RUN_MINUTES = [30, 60, 120, 240];

function statusNote({ system, zone, canControl }) {
  if (!canControl) return 'Last known state';
  if (!system.power) return 'Applies when power is on';
  const { label, detail } = ZONE_STATUS[zoneStatus(system, zone)];
  return detail ? `${label}. ${detail}` : label;
}

function controlsOf(view) {
  const { system, zone, canControl, now, tempUnit } = view;
  return {
    on: zone.on,
    note: statusNote(view),
    reading: zone.targetC === null && formatDegrees(zone.ambientC, tempUnit),
    override: zone.overrideUntil && clockOrDay(zone.overrideUntil, now, system.timeZone),
    timer: zone.timerUntil && timeLeft(zone.timerUntil, now),
    valveOpen: system.type === 'floor_gen2' ? zone.valveOpen : null,
    usable: canControl && zone.reported,
    power: system.power,
    switching: zone.pending?.on,
    timing: Boolean(zone.timerUntil && zone.pending?.timerUntil),
    resuming: Boolean(zone.pending?.resuming),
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
      {zone.override ? (
        <View style={styles.override}>
          <Callout
            icon="hand-back-right-outline"
            busy={zone.resuming}
            tone="accent"
            text={`Override until ${zone.override}`}
          >
            <TextButton disabled={!zone.usable} onPress={() => dispatch(resumeSchedule(zoneId))}>
              Resume schedule
            </TextButton>
          </Callout>
        </View>
      ) : null}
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
          disabled={!zone.usable || !zone.power}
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
  override: { marginBottom: space.tight },
  runFor: { marginTop: 4 },
  run: { flexGrow: 1 },
});
