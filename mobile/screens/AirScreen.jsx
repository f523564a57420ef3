import { Missing } from '../components/system/Missing';
import { OfflineNote } from '../components/system/OfflineNote';
import { TextButton } from '../components/ui/buttons';
import { Screen, TopBar } from '../components/ui/Screen';
import { Callout } from '../components/ui/states';
import { AppText } from '../components/ui/AppText';
import { OutletsCard } from '../components/zone/OutletsCard';
import { useFirstFew } from '../hooks/useAfterFirstPaint';
import { useAllows } from '../hooks/useAllows';
import { useLastSample } from '../hooks/useLastSample';
import { useRefetchOn } from '../hooks/useRefetchOn';
import { useSystem } from '../hooks/useSystem';
import { useBalanceQuery } from '../store/records';

const FIT_ON_A_SCREEN = 4;

function Zones({ zoneIds, balance }) {
  return useFirstFew(zoneIds, FIT_ON_A_SCREEN).map((zoneId) => (
    <OutletsCard
      key={zoneId}
      zoneId={zoneId}
      named
      lastDay={balance?.find((zone) => zone.zoneId === zoneId)}
    />
  ));
}

function ZonesWithLastDay({ systemId, zoneIds }) {
  const query = useBalanceQuery(systemId);
  useRefetchOn(query, useLastSample(systemId));
  return (
    <>
      {query.isError ? (
        <Callout icon="cloud-off-outline" tone="caption" text="Could not load the last 24 hours.">
          <TextButton onPress={() => query.refetch()}>Try again</TextButton>
        </Callout>
      ) : null}
      <Zones zoneIds={zoneIds} balance={query.currentData} />
    </>
  );
}

export function AirScreen({ route }) {
  const { systemId } = route.params;
  const zoneIds = useSystem(systemId, ({ system }) => system.zones.map((zone) => zone.id));
  const power = useSystem(systemId, ({ system }) => system.power);
  const seesHistory = useAllows(systemId, 'seeHistory');
  if (!zoneIds) return <Missing what="System" />;
  return (
    <Screen header={<TopBar title="Air balance" />}>
      <AppText tone="caption">
        Each zone’s share of the open outlets, among the zones that are on. It is approximate: duct
        sizes differ.
      </AppText>
      <OfflineNote systemId={systemId} />
      {power ? null : (
        <Callout icon="power" tone="caption" text="Turn the system on to adjust outlets." />
      )}
      {seesHistory ? (
        <ZonesWithLastDay systemId={systemId} zoneIds={zoneIds} />
      ) : (
        <Zones zoneIds={zoneIds} />
      )}
    </Screen>
  );
}
