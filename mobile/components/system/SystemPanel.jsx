import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAllows } from '../../hooks/useAllows';
import { useSystem } from '../../hooks/useSystem';
import { switchAll } from '../../store/controlActions';
import { radius, size, space } from '../../theme';
import { AlarmBanner } from '../alarms/AlarmBanner';
import { AwayButton } from '../away/awayButtons';
import { PlanNotes } from '../plan/PlanNotes';
import { TextButton } from '../ui/buttons';
import { Grid } from '../ui/Grid';
import { Fill, Row } from '../ui/layout';
import { TopBar } from '../ui/Screen';
import { Empty } from '../ui/states';
import { AppText } from '../ui/AppText';
import { ZoneCard } from '../zone/ZoneCard';
import { Dusk } from './Dusk';
import { OfflineNote } from './OfflineNote';
import { Presets } from './Presets';
import { SystemControls } from './SystemControls';
import { SystemHero } from './SystemHero';
import { SystemLinks } from './SystemLinks';
import { SystemMenu } from './SystemMenu';

const NARROWEST_CARD = 140;

function ZonesHeader({ systemId }) {
  const dispatch = useDispatch();
  const usable = useSystem(
    systemId,
    ({ system, canControl }) => canControl && system.zones.some((zone) => zone.reported),
  );
  return (
    <Row>
      <Fill>
        <AppText kind="heading" role="heading">
          Zones
        </AppText>
      </Fill>
      <TextButton disabled={!usable} onPress={() => dispatch(switchAll(systemId, true))}>
        All on
      </TextButton>
      <TextButton disabled={!usable} onPress={() => dispatch(switchAll(systemId, false))}>
        All off
      </TextButton>
    </Row>
  );
}

/** A system and its zones: the whole screen on a phone, and with `beside`, a tablet's left half. */
export function SystemPanel({ systemId, beside, chosenZoneId, onOpenZone }) {
  const { width, fontScale } = useWindowDimensions();
  const zoneIds = useSystem(systemId, ({ system }) => system.zones.map((zone) => zone.id));
  const name = useSystem(systemId, ({ system }) => system.name);
  const controlsSystem = useAllows(systemId, 'controlSystem');
  const seesPresets = useAllows(systemId, 'seePresets');
  if (!zoneIds) return null;
  const room = (beside ? 0.55 : 1) * width - 2 * space.padding;
  const columns = Math.max(
    1,
    Math.min(zoneIds.length, room > 560 ? 3 : 2, Math.floor(room / (NARROWEST_CARD * fontScale))),
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Dusk style={[styles.sky, beside && styles.framed]}>
        <TopBar title={name} tone="onSky">
          <AwayButton systemId={systemId} />
          <SystemMenu systemId={systemId} name={name} />
        </TopBar>
        <SystemHero systemId={systemId} />
      </Dusk>
      <View style={[styles.cards, controlsSystem && styles.overSky, beside && styles.flush]}>
        {controlsSystem ? <SystemControls systemId={systemId} /> : null}
        <OfflineNote systemId={systemId} />
        <AlarmBanner systemId={systemId} />
        <PlanNotes systemId={systemId} />
        <View style={styles.zonesTop}>
          <ZonesHeader systemId={systemId} />
          {seesPresets ? <Presets systemId={systemId} /> : null}
        </View>
        {zoneIds.length ? null : (
          <Empty
            icon="home-outline"
            title="The unit reports no zones"
            note="Ask your installer to set them up."
          />
        )}
        <Grid
          ids={zoneIds}
          columns={columns}
          renderItem={(zoneId) => (
            <ZoneCard zoneId={zoneId} chosen={zoneId === chosenZoneId} onOpen={onOpenZone} />
          )}
        />
        <SystemLinks systemId={systemId} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sky: { paddingBottom: 20 },
  framed: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  cards: {
    gap: space.gap,
    paddingHorizontal: space.padding,
    paddingBottom: size.footMessage,
  },
  overSky: { marginTop: -24 },
  flush: { paddingHorizontal: 2 },
  zonesTop: { marginVertical: -6 },
});
