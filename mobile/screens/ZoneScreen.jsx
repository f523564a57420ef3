import { ZonePanel } from '../components/zone/ZonePanel';

export function ZoneScreen({ route }) {
  return <ZonePanel zoneId={route.params.zoneId} />;
}
