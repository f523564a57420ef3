import { allows } from '@hvac-zone-control/core';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { useFetchAhead } from '../../hooks/useFetchAhead';
import { useSystem } from '../../hooks/useSystem';
import { records } from '../../store/records';
import { selectIsDemo } from '../../store/selectors';
import { Card, Rule } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

const link = (screen, icon, title, note) => ({ screen, row: { icon, title, note } });

const AIR = link('Air', 'weather-windy', 'Air balance', 'Every outlet in one place');
const ACTIVITY = link('Activity', 'history', 'Activity', 'What changed, and from where');
const PEOPLE = link('People', 'account-multiple-outline', 'People', 'Who has this system');
const STAY = link('People', 'account-multiple-outline', 'People', 'Your stay, and leaving');

/** The ways to a system's other screens. */
export function SystemLinks({ systemId }) {
  const navigation = useNavigation();
  const isDemo = useSelector(selectIsDemo);
  const links = useSystem(systemId, ({ system }) =>
    [
      system.zones.some((zone) => zone.outlets.length > 0) && AIR,
      allows(system, 'seeHistory') && ACTIVITY,
      !isDemo && (allows(system, 'seePeople') ? PEOPLE : STAY),
    ].filter(Boolean),
  );
  useFetchAhead(records.endpoints.activity, links?.includes(ACTIVITY) && systemId);
  return (
    <Card>
      {links?.map(({ screen, row }, position) => (
        <Fragment key={screen}>
          {position ? <Rule /> : null}
          <ListRow {...row} onPress={() => navigation.navigate(screen, { systemId })} />
        </Fragment>
      ))}
    </Card>
  );
}
