import { allows, groupAlarms, isUrgent } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AlarmCard } from '../components/alarms/AlarmCard';
import { ClosedAppHint } from '../components/alerts/ClosedAppHint';
import { TextButton } from '../components/ui/buttons';
import { Fill, Row } from '../components/ui/layout';
import { LongList, PagedList } from '../components/ui/PagedList';
import { Title, columnStyle } from '../components/ui/Screen';
import { Empty } from '../components/ui/states';
import { ChipChoice, Tabs } from '../components/ui/Tabs';
import { useAction } from '../hooks/useAction';
import { useRefetchOn } from '../hooks/useRefetchOn';
import { acknowledgeAll } from '../store/alarmActions';
import { useAlarmHistoryInfiniteQuery } from '../store/records';
import {
  selectActiveAlarms,
  selectReadOnly,
  selectSystemChoices,
  selectTempUnit,
} from '../store/selectors';
import { space } from '../theme';

const TABS = [
  { value: 'active', label: 'Active' },
  { value: 'history', label: 'History' },
];

const ALL = { value: 'all', label: 'All systems' };

const mostPressingFirst = (a, b) => isUrgent(b) - isUrgent(a);

function History({ systemIds, activeIds, ...list }) {
  const query = useAlarmHistoryInfiniteQuery(systemIds);
  useRefetchOn(query, activeIds);
  const empty = (
    <Empty icon="history" title="No past alarms" note="Alarms move here once their cause ends." />
  );
  return <PagedList query={query} what="past alarms" empty={empty} {...list} />;
}

function AcknowledgeAll({ entries }) {
  const readOnly = useSelector(selectReadOnly);
  const [run, busy] = useAction();
  const waiting = entries.filter((entry) => !entry.acknowledged);
  if (waiting.length < 2) return null;
  const systemIds = [...new Set(waiting.map((entry) => entry.systemId))];
  return (
    <TextButton disabled={readOnly || busy} onPress={() => run(acknowledgeAll(systemIds))}>
      Acknowledge all
    </TextButton>
  );
}

function NoneActive() {
  const readOnly = useSelector(selectReadOnly);
  const note = readOnly
    ? 'As far as is known: the server is out of reach.'
    : 'You will be told when something needs you.';
  return <Empty icon="bell-check-outline" title="No active alarms" note={note} />;
}

const selectWatchedSystems = (state) =>
  selectSystemChoices(state).filter(({ value }) => allows(state.systems.byId[value], 'seeAlarms'));

export function AlarmsScreen({ navigation, route }) {
  const { systemId, alarmId } = route.params ?? {};
  const systems = useSelector(selectWatchedSystems, shallowEqual);
  const onlyGuest = useSelector(selectSystemChoices).length > 0 && systems.length === 0;
  const tempUnit = useSelector(selectTempUnit);
  const chosen = systems.filter(({ value }) => value === systemId);
  const systemIds = (chosen.length ? chosen : systems).map(({ value }) => value);
  const active = useSelector(selectActiveAlarms, shallowEqual).filter((alarm) =>
    systemIds.includes(alarm.systemId),
  );

  // A notice opens its alarm wherever that now is, until the owner picks a tab. That choice is a
  // parameter, so the next notice replaces it.
  const ownTab = alarmId && !active.some(({ id }) => id === alarmId) ? 'history' : 'active';
  const tab = route.params?.tab ?? ownTab;
  const isOpened = (entry) => entry.alarms.some(({ id }) => id === alarmId);
  const arrange = (alarms) =>
    groupAlarms(alarms, tempUnit).sort((a, b) => isOpened(b) - isOpened(a));
  const entries = arrange([...active].sort(mostPressingFirst));
  const renderItem = (entry) => <AlarmCard entry={entry} singledOut={isOpened(entry)} />;

  function chooseSystem(value) {
    navigation.setParams({
      systemId: value === ALL.value ? undefined : value,
      alarmId: undefined,
      tab,
    });
  }

  return (
    <View style={styles.screen}>
      <View style={[columnStyle, styles.top]}>
        <Row style={styles.title}>
          <Fill>
            <Title>Alarms</Title>
          </Fill>
          {tab === 'active' ? <AcknowledgeAll entries={entries} /> : null}
        </Row>
        <Tabs
          label="Alarms"
          choices={TABS}
          value={tab}
          onChange={(next) => navigation.setParams({ tab: next })}
        />
        {systems.length > 1 ? (
          <ChipChoice
            scrolls
            label="System"
            choices={[ALL, ...systems]}
            value={chosen[0]?.value ?? ALL.value}
            onChange={chooseSystem}
          />
        ) : null}
      </View>
      {tab === 'active' ? (
        <LongList
          key={alarmId}
          header={onlyGuest ? null : <ClosedAppHint />}
          items={entries}
          renderItem={renderItem}
          empty={
            onlyGuest ? (
              <Empty
                icon="bell-off-outline"
                title="Guests do not see alarms"
                note="The owner is told when something needs them."
              />
            ) : (
              <NoneActive />
            )
          }
        />
      ) : (
        <History
          key={alarmId}
          systemIds={systemIds}
          activeIds={active.map(({ id }) => id).join()}
          arrange={arrange}
          renderItem={renderItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { gap: 4, paddingBottom: space.tight, paddingTop: 4 },
  title: { alignItems: 'flex-end' },
});
