import { MINUTE, SOURCE_NAMES, describeActivity } from '@hvac-zone-control/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Missing } from '../components/system/Missing';
import { Icon } from '../components/ui/Icon';
import { Card, Fill, Row } from '../components/ui/layout';
import { PagedList } from '../components/ui/PagedList';
import { TopBar, columnStyle } from '../components/ui/Screen';
import { Empty } from '../components/ui/states';
import { AppText } from '../components/ui/AppText';
import { dayAndClock } from '../helpers/timeText';
import { useAllows } from '../hooks/useAllows';
import { useRefetchOn } from '../hooks/useRefetchOn';
import { useSystem } from '../hooks/useSystem';
import { useActivityInfiniteQuery } from '../store/records';
import { space } from '../theme';

const SOURCE_ICONS = {
  app: 'cellphone',
  schedule: 'calendar-clock',
  timer: 'timer-outline',
  away: 'airplane',
  frost_guard: 'snowflake-alert',
  wall: 'thermostat-box',
  unit: 'router-wireless',
};

const Entry = memo(function Entry({ entry, tempUnit, timeZone, minute }) {
  return (
    <Card role="article">
      <Row style={styles.entry}>
        <Icon name={SOURCE_ICONS[entry.source]} tone="caption" />
        <Fill>
          <AppText>{describeActivity(entry, tempUnit).join('\n')}</AppText>
          <AppText kind="caption" tone="caption">
            {entry.by ?? SOURCE_NAMES[entry.source]} · {dayAndClock(entry.at, minute, timeZone)}
          </AppText>
          {entry.reason ? (
            <AppText kind="caption" tone="fault">
              Failed: {entry.reason}
            </AppText>
          ) : null}
        </Fill>
        <Icon name={entry.reason ? 'close' : 'check'} tone={entry.reason ? 'fault' : 'online'} />
      </Row>
    </Card>
  );
});

function Entries({ systemId }) {
  const query = useActivityInfiniteQuery(systemId);
  const { activityCount, ...wording } =
    useSystem(systemId, ({ system, now, tempUnit }) => ({
      activityCount: system.activityCount,
      tempUnit,
      timeZone: system.timeZone,
      minute: now - (now % MINUTE),
    })) ?? {};
  useRefetchOn(query, activityCount);
  return (
    <PagedList
      query={query}
      what="the activity"
      renderItem={(entry) => <Entry entry={entry} {...wording} />}
      empty={
        <Empty
          icon="history"
          title="Nothing has changed yet"
          note="Changes are kept here for 30 days."
        />
      }
    />
  );
}

export function ActivityScreen({ route }) {
  const { systemId } = route.params;
  const allowed = useAllows(systemId, 'seeHistory');
  if (allowed === undefined) return <Missing what="System" />;
  return (
    <View style={styles.screen}>
      <View style={columnStyle}>
        <TopBar title="Activity" />
      </View>
      {allowed ? (
        <Entries systemId={systemId} />
      ) : (
        <Empty icon="history" title="Guests do not see activity" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  entry: { columnGap: space.gap, paddingVertical: 4 },
});
