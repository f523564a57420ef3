import { formatDegrees, meanOutput, zoneStatus } from '@hvac-zone-control/core';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { SEVERITY_LOOKS, worstOf } from '../../helpers/alarmWords';
import { ZONE_STATUS } from '../../helpers/statusWords';
import { timeLeft } from '../../helpers/spanWords';
import { usePalette } from '../../hooks/usePalette';
import { useZone } from '../../hooks/useSystem';
import { changeZone } from '../../store/controlActions';
import { space } from '../../theme';
import { Glyph } from '../ui/Glyph';
import { Card, Fill, Row, Rule } from '../ui/layout';
import { Toggle } from '../ui/Toggle';
import { Touch } from '../ui/Touch';
import { Words } from '../ui/Words';

function markOf({ system, zone, canControl }, status) {
  const alarm = worstOf(system.alarms.filter(({ zoneId }) => zoneId === zone.id));
  if (alarm) return { ...SEVERITY_LOOKS[alarm.severity], alarm: `${alarm.severity} ${alarm.code}` };
  if (zone.timerUntil) return { icon: 'timer-outline', tone: canControl ? status.tone : 'caption' };
  return canControl ? status : {};
}

function planOf(zone, now) {
  if (zone.timerUntil) return timeLeft(zone.timerUntil, now);
  if (zone.overrideUntil) return 'override';
  return zone.scheduleEnabled ? 'schedule' : null;
}

function summaryOf(view) {
  const { system, zone, canControl, now, unit } = view;
  const status = ZONE_STATUS[zoneStatus(system, zone)];
  const { icon, tone, alarm } = markOf(view, status);
  const target =
    zone.targetC === null ? 'No thermostat' : `Target ${formatDegrees(zone.targetC, unit)}`;
  return {
    name: zone.name,
    on: zone.on,
    pending: zone.pending?.on,
    usable: canControl && zone.reported,
    lit: canControl && zone.on && system.power,
    ambient: formatDegrees(zone.ambientC, unit),
    target: [target, planOf(zone, now)].filter(Boolean).join(' · '),
    // What a zone is doing is known only while its unit is heard.
    status: canControl ? status.label : `Was ${zone.on ? 'on' : 'off'}`,
    statusTone: canControl ? status.tone : 'caption',
    output: meanOutput(zone.outlets),
    icon,
    tone,
    alarm,
  };
}

export const ZoneCard = memo(function ZoneCard({ zoneId, chosen, onOpen }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const roomy = useWindowDimensions().width >= 360;
  const card = useZone(zoneId, summaryOf);
  if (!card) return null;
  const spoken = [card.name, card.ambient, card.status, card.target, card.alarm];
  return (
    <Card style={[styles.card, { borderColor: chosen ? palette.accent : palette.clear }]}>
      <Touch
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => onOpen(zoneId)}
        style={styles.top}
      >
        <Row style={styles.name}>
          <Fill>
            <Words kind="label" numberOfLines={2}>
              {card.name}
            </Words>
          </Fill>
          {card.icon ? <Glyph name={card.icon} tone={card.tone} /> : null}
        </Row>
        <Words kind="value" tone={card.lit ? 'text' : 'caption'}>
          {card.ambient}
        </Words>
        <Words kind="caption" tone={card.statusTone}>
          {card.status}
        </Words>
        <Words kind="caption" tone="caption">
          {card.target}
        </Words>
      </Touch>
      <Rule />
      <Row style={styles.foot}>
        <Row style={styles.output}>
          {card.output === null ? null : (
            <>
              {roomy ? <Glyph name="air-filter" tone="caption" size={14} /> : null}
              <Words kind="caption" tone="caption">
                {card.output}%
              </Words>
            </>
          )}
        </Row>
        <Toggle
          label={card.name}
          value={card.on}
          pending={card.pending}
          disabled={!card.usable}
          onChange={(on) => dispatch(changeZone(zoneId, { on }))}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderWidth: 2,
    paddingHorizontal: space.gap,
    paddingBottom: 2,
    paddingTop: 4,
  },
  top: { flexGrow: 1, justifyContent: 'flex-start', paddingTop: space.tight, paddingBottom: 4 },
  name: { alignItems: 'flex-start', columnGap: 4 },
  foot: { columnGap: 0, justifyContent: 'space-between' },
  output: { columnGap: 2, flexShrink: 1 },
});
