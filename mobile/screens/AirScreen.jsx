import { Missing } from '../components/system/Missing';
import { OfflineNote } from '../components/system/OfflineNote';
import { Screen, TopBar } from '../components/ui/Screen';
import { Callout } from '../components/ui/states';
import { AppText } from '../components/ui/AppText';
import { OutletsCard } from '../components/zone/OutletsCard';
import { useFirstFew } from '../hooks/useAfterFirstPaint';
import { useSystem } from '../hooks/useSystem';

const FIT_ON_A_SCREEN = 4;

export function AirScreen({ route }) {
  const { systemId } = route.params;
  const zoneIds = useSystem(systemId, ({ system }) => system.zones.map((zone) => zone.id));
  const power = useSystem(systemId, ({ system }) => system.power);
  const shown = useFirstFew(zoneIds, FIT_ON_A_SCREEN);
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
      {shown.map((zoneId) => (
        <OutletsCard key={zoneId} zoneId={zoneId} named />
      ))}
    </Screen>
  );
}
