import { MAX_SYSTEMS, SYSTEM_LIMIT_MESSAGE, countOf } from '@hvac-zone-control/core';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { NeedingAttention } from '../components/system/NeedingAttention';
import { SystemCard } from '../components/system/SystemCard';
import { MainButton } from '../components/ui/buttons';
import { Grid } from '../components/ui/Grid';
import { Screen, Title } from '../components/ui/Screen';
import { Empty, Loading } from '../components/ui/states';
import { AppText } from '../components/ui/AppText';
import { useIsTablet } from '../hooks/useIsTablet';
import {
  selectActiveAlarms,
  selectConnection,
  selectIsDemo,
  selectReach,
  selectReadOnly,
  selectSystemIds,
} from '../store/selectors';

const FIT_ON_A_SCREEN = 4;

function selectSummary(state) {
  const ids = selectSystemIds(state);
  const alarms = selectActiveAlarms(state).length;
  const offline = ids.filter((id) => selectConnection(state, id) === 'offline').length;
  const troubles = [
    alarms && countOf(alarms, 'active alarm'),
    offline && `${countOf(offline, 'system')} offline`,
  ].filter(Boolean);
  if (troubles.length || !ids.length) return troubles.join(' · ');
  return selectReadOnly(state) ? 'Last known state' : 'Nothing needs attention';
}

function AddButton({ count, onPress }) {
  const { isDemo, readOnly } = useSelector(
    (state) => ({ isDemo: selectIsDemo(state), readOnly: selectReadOnly(state) }),
    shallowEqual,
  );
  const obstacle =
    (isDemo && 'Systems cannot be added in the demo') ||
    (count >= MAX_SYSTEMS && SYSTEM_LIMIT_MESSAGE);
  return (
    <>
      {obstacle ? (
        <AppText tone="caption" style={styles.obstacle}>
          {obstacle}
        </AppText>
      ) : null}
      <MainButton disabled={Boolean(obstacle) || readOnly} onPress={onPress}>
        Add system
      </MainButton>
    </>
  );
}

function NoSystems() {
  const loaded = useSelector((state) => state.systems.loaded);
  const connecting = useSelector((state) => selectReach(state) === 'connecting');
  if (loaded) {
    return (
      <Empty
        icon="home-plus-outline"
        title="No systems yet"
        note="Add one with the serial and pairing code of its communication unit."
      />
    );
  }
  if (connecting) return <Loading />;
  return (
    <Empty
      icon="cloud-off-outline"
      title="Could not load your systems"
      note="They will appear as soon as the server can be reached."
    />
  );
}

function ListTitle() {
  return <Title note={useSelector(selectSummary)}>Systems</Title>;
}

export function SystemListScreen({ navigation }) {
  const isTablet = useIsTablet();
  const ids = useSelector(selectSystemIds);
  const open = useCallback((systemId) => navigation.navigate('System', { systemId }), [navigation]);
  return (
    <Screen
      wide={isTablet}
      footer={<AddButton count={ids.length} onPress={() => navigation.navigate('AddSystem')} />}
    >
      <ListTitle />
      {ids.length > FIT_ON_A_SCREEN ? <NeedingAttention onOpen={open} /> : null}
      {ids.length ? (
        <Grid
          ids={ids}
          firstRows={FIT_ON_A_SCREEN + 1}
          columns={isTablet ? 3 : 1}
          renderItem={(systemId) => <SystemCard systemId={systemId} onOpen={open} />}
        />
      ) : (
        <NoSystems />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ obstacle: { textAlign: 'center' } });
