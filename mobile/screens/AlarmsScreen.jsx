import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AlarmCard } from '../components/alarms/AlarmCard';
import { TextButton } from '../components/ui/buttons';
import { Fill, Row } from '../components/ui/layout';
import { LongList, PagedList } from '../components/ui/PagedList';
import { Title, columnStyle } from '../components/ui/Screen';
import { Empty } from '../components/ui/states';
import { ChipChoice, Tabs } from '../components/ui/Tabs';
import { useAction } from '../hooks/useAction';
import { useRefetchOn } from '../hooks/useRefetchOn';
import { useAlarmHistoryInfiniteQuery } from '../store/records';
import { selectActiveAlarms, selectReadOnly, selectSystemChoices } from '../store/selectors';
import { acknowledgeAll } from '../store/systemActions';
import { space } from '../theme';

const TABS = [
  { value: 'active', label: 'Active' },
  { value: 'history', label: 'History' },
];

const ALL = { value: 'all', label: 'All systems' };

function History({ systemIds, activeIds, ...list }) {
  const query = useAlarmHistoryInfiniteQuery(systemIds);
  useRefetchOn(query, activeIds);
  const empty = (
    <Empty icon="history" title="No past alarms" note="Alarms move here once their cause ends." />
  );
  return <PagedList query={query} what="past alarms" empty={empty} {...list} />;
}

function AcknowledgeAll({ alarms }) {
  const readOnly = useSelector(selectReadOnly);
  const [run, busy] = useAction();
  const waiting = alarms.filter((alarm) => !alarm.acknowledged);
  if (waiting.length < 2) return null;
  const systemIds = [...new Set(waiting.map((alarm) => alarm.systemId))];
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

export function AlarmsScreen({ navigation, route }) {
  const { systemId, alarmId } = route.params ?? {};
  const systems = useSelector(selectSystemChoices);
  const chosen = systems.filter(({ value }) => value === systemId);
  const systemIds = (chosen.length ? chosen : systems).map(({ value }) => value);
  const active = useSelector(selectActiveAlarms, shallowEqual).filter((alarm) =>
    systemIds.includes(alarm.systemId),
  );

  // A notice opens its alarm wherever that now is, until the owner picks a tab.
  const [picked, setPicked] = useState(null);
  const ownTab = alarmId && !active.some(({ id }) => id === alarmId) ? 'history' : 'active';
  const tab = picked && picked.alarmId === alarmId ? picked.tab : ownTab;
  const arrange = (alarms) => [...alarms].sort((a, b) => (b.id === alarmId) - (a.id === alarmId));
  const renderItem = (alarm) => <AlarmCard alarm={alarm} singledOut={alarm.id === alarmId} />;

  function chooseSystem(value) {
    setPicked({ tab });
    navigation.setParams({ systemId: value === ALL.value ? undefined : value, alarmId: undefined });
  }

  return (
    <View style={styles.screen}>
      <View style={[columnStyle, styles.top]}>
        <Row style={styles.title}>
          <Fill>
            <Title>Alarms</Title>
          </Fill>
          {tab === 'active' ? <AcknowledgeAll alarms={active} /> : null}
        </Row>
        <Tabs
          label="Alarms"
          choices={TABS}
          value={tab}
          onChange={(next) => setPicked({ alarmId, tab: next })}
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
          items={arrange(active)}
          renderItem={renderItem}
          empty={<NoneActive />}
        />
      ) : (
        <History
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
