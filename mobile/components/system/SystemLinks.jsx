import { useNavigation } from '@react-navigation/native';
import { useSystem } from '../../hooks/useSystem';
import { records } from '../../store/records';
import { Card, Rule } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

/** The ways to a system's other screens. */
export function SystemLinks({ systemId }) {
  const navigation = useNavigation();
  const hasOutlets = useSystem(systemId, ({ system }) =>
    system.zones.some((zone) => zone.outlets.length > 0),
  );
  // Fetched ahead, so that the activity opens at once.
  records.endpoints.activity.useInfiniteQuerySubscription(systemId);
  const open = (screen) => () => navigation.navigate(screen, { systemId });
  return (
    <Card>
      {hasOutlets ? (
        <>
          <ListRow
            icon="weather-windy"
            title="Air balance"
            note="Every outlet in one place"
            onPress={open('Air')}
          />
          <Rule />
        </>
      ) : null}
      <ListRow
        icon="history"
        title="Activity"
        note="What changed, and from where"
        onPress={open('Activity')}
      />
    </Card>
  );
}
