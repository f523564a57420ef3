import { formatDegrees, meanOutput } from '@hvac-zone-control/core';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { SEVERITY_LOOKS, worstOf } from '../../helpers/alarmText';
import { timeLeft } from '../../helpers/spanText';
import { failureText, nextText, zoneLook } from '../../helpers/zoneText';
import { usePalette } from '../../hooks/usePalette';
import { useZone } from '../../hooks/useSystem';
import { changeZone } from '../../store/controlActions';
import { fetchHistoryAhead } from '../../store/historyActions';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Card, Row, Rule } from '../ui/layout';
import { Toggle } from '../ui/Toggle';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';

function markOf({ system, zone, canControl }, status) {
  const alarm = worstOf(system.alarms.filter(({ zoneId }) => zoneId === zone.id));
  if (alarm) return { ...SEVERITY_LOOKS[alarm.severity], alarm: `${alarm.severity} ${alarm.code}` };
  if (zone.timerUntil) return { icon: 'timer-outline', tone: canControl ? status.tone : 'caption' };
  return canControl ? status : {};
}

function planOf(zone, now) {
  if (zone.timerUntil) return timeLeft(zone.timerUntil, now);
  return zone.overrideUntil ? 'override' : null;
}

function summaryOf(view) {
  const { system, zone, canControl, now, tempUnit } = view;
  const status = zoneLook(system, zone);
  const { icon, tone, alarm } = markOf(view, status);
  const target =
    zone.targetC === null ? 'No thermostat' : `Target ${formatDegrees(zone.targetC, tempUnit)}`;
  return {
    name: zone.name,
    on: zone.on,
    pending: zone.pending?.on,
    usable: canControl && zone.reported,
    lit: canControl && zone.on && system.power,
    ambient: formatDegrees(zone.ambientC, tempUnit),
    target: [target, planOf(zone, now)].filter(Boolean).join(' · '),
    // What a zone is doing is known only while its unit is heard.
    status: canControl ? status.label : `Was ${zone.on ? 'on' : 'off'}`,
    statusTone: canControl ? status.tone : 'caption',
    next: failureText(view) ?? nextText(view),
    nextTone: zone.planFailure ? 'warning' : 'text',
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
  const spoken = [card.name, card.ambient, card.status, card.target, card.next, card.alarm];
  // On a narrow card the name needs its whole line.
  const icon = card.icon ? <Icon name={card.icon} tone={card.tone} /> : null;
  return (
    <Card style={[styles.card, { borderColor: chosen ? palette.accent : palette.clear }]}>
      <Touchable
        label={spoken.filter(Boolean).join(', ')}
        onPressIn={() => dispatch(fetchHistoryAhead(zoneId))}
        onPress={() => onOpen(zoneId)}
        style={styles.top}
      >
        <Row style={styles.name}>
          <AppText kind="label" style={styles.text}>
            {card.name}
          </AppText>
          {roomy ? icon : null}
        </Row>
        <Row style={styles.spread}>
          <AppText kind="value" tone={card.lit ? 'text' : 'caption'}>
            {card.ambient}
          </AppText>
          {roomy ? null : icon}
        </Row>
        <AppText kind="caption" tone={card.statusTone}>
          {card.status}
        </AppText>
        <AppText kind="caption" tone="caption">
          {card.target}
        </AppText>
        {card.next ? (
          <AppText kind="caption" tone={card.nextTone}>
            {card.next}
          </AppText>
        ) : null}
      </Touchable>
      <Rule />
      <Row style={styles.spread}>
        <Row style={styles.output}>
          {card.output === null ? null : (
            <>
              {roomy ? <Icon name="air-filter" tone="caption" size={14} /> : null}
              <AppText kind="caption" tone="caption">
                {card.output}%
              </AppText>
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
  text: { flex: 1, minWidth: 0 },
  spread: { columnGap: 0, justifyContent: 'space-between' },
  output: { columnGap: 2, flexShrink: 1 },
});
