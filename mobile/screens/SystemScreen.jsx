import moment from 'moment';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Missing } from '../components/system/Missing';
import { SystemPanel } from '../components/system/SystemPanel';
import { Row } from '../components/ui/layout';
import { Title } from '../components/ui/Screen';
import { ChipChoice } from '../components/ui/Tabs';
import { ZonePanel } from '../components/zone/ZonePanel';
import { useIsTablet } from '../hooks/useIsTablet';
import { useSystem } from '../hooks/useSystem';
import { selectServerNow, selectSystemChoices } from '../store/selectors';
import { space } from '../theme';

function TabletHeader({ systemId, onChoose }) {
  const choices = useSelector(selectSystemChoices);
  const [weekday, date] = useSelector(
    (state) => ['dddd', 'D MMMM YYYY'].map((form) => moment(selectServerNow(state)).format(form)),
    shallowEqual,
  );
  return (
    <Row style={styles.header}>
      <Title note={date}>{weekday}</Title>
      <View style={styles.systems}>
        <ChipChoice scrolls label="System" choices={choices} value={systemId} onChange={onChoose} />
      </View>
    </Row>
  );
}

function SideBySide({ systemId, zoneIds, onChooseSystem }) {
  const [chosen, setChosen] = useState(null);
  const zoneId = zoneIds.includes(chosen) ? chosen : zoneIds[0];
  return (
    <View style={styles.fill}>
      <TabletHeader systemId={systemId} onChoose={onChooseSystem} />
      <View style={styles.panels}>
        <View style={styles.system}>
          <SystemPanel beside systemId={systemId} chosenZoneId={zoneId} onOpenZone={setChosen} />
        </View>
        <View style={styles.zone}>
          {zoneId ? <ZonePanel key={zoneId} beside zoneId={zoneId} /> : null}
        </View>
      </View>
    </View>
  );
}

export function SystemScreen({ navigation, route }) {
  const { systemId } = route.params;
  const isTablet = useIsTablet();
  const zoneIds = useSystem(systemId, ({ system }) => system.zones.map((zone) => zone.id));
  const openZone = useCallback((zoneId) => navigation.navigate('Zone', { zoneId }), [navigation]);
  if (!zoneIds) return <Missing what="System" />;
  return isTablet ? (
    <SideBySide
      systemId={systemId}
      zoneIds={zoneIds}
      onChooseSystem={(id) => navigation.setParams({ systemId: id })}
    />
  ) : (
    <SystemPanel systemId={systemId} onOpenZone={openZone} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 32,
    paddingHorizontal: 24,
    paddingBottom: space.tight,
    marginTop: -space.tight,
  },
  systems: { flexShrink: 1 },
  panels: { flex: 1, flexDirection: 'row', paddingLeft: 24, paddingRight: space.tight },
  system: { flex: 11 },
  zone: { flex: 9 },
});
