import { MAX_SYSTEMS, SYSTEM_LIMIT_MESSAGE, allows, countOf } from '@hvac-zone-control/core';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { ClosedAppHint } from '../components/alerts/ClosedAppHint';
import { AwayAllBanner } from '../components/away/awayBanners';
import { AwayAllButton } from '../components/away/awayButtons';
import { NeedingAttention } from '../components/system/NeedingAttention';
import { SystemCard } from '../components/system/SystemCard';
import { SystemRow } from '../components/system/SystemRow';
import { MainButton, TextButton } from '../components/ui/buttons';
import { Grid } from '../components/ui/Grid';
import { Row } from '../components/ui/layout';
import { Screen, Title } from '../components/ui/Screen';
import { Empty, Loading } from '../components/ui/states';
import { AppText } from '../components/ui/AppText';
import { useIsTablet } from '../hooks/useIsTablet';
import { selectGetsAlarms } from '../store/roleSelectors';
import {
  selectActiveAlarms,
  selectConfirmedSystems,
  selectConnection,
  selectIsDemo,
  selectReach,
  selectReadOnly,
  selectSystemIds,
} from '../store/selectors';
import { space } from '../theme';

const FIT_ON_A_SCREEN = 4;

function selectSummary(state) {
  const ids = selectSystemIds(state);
  const alarms = selectActiveAlarms(state).length;
  const offline = ids.filter((id) => selectConnection(state, id) === 'offline').length;
  const troubles = [
    alarms && countOf(alarms, 'active alarm'),
    offline && `${countOf(offline, 'system')} offline`,
  ].filter(Boolean);
  if (troubles.length || !ids.length || !selectGetsAlarms(state)) return troubles.join(' · ');
  return selectReadOnly(state) ? 'Last known state' : 'Nothing needs attention';
}

const selectOwnedCount = (state) =>
  selectConfirmedSystems(state).filter((system) => allows(system, 'removeSystem')).length;

function AddButtons({ onAdd, onJoin }) {
  const count = useSelector(selectOwnedCount);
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
        <AppText kind="note" tone="caption" style={styles.obstacle}>
          {obstacle}
        </AppText>
      ) : null}
      <Row wrap style={styles.buttons}>
        <View style={styles.add}>
          <MainButton disabled={Boolean(obstacle) || readOnly} onPress={onAdd}>
            Add system
          </MainButton>
        </View>
        {isDemo ? null : (
          <TextButton disabled={readOnly} onPress={onJoin}>
            Enter an invitation
          </TextButton>
        )}
      </Row>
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
  return (
    <Title note={useSelector(selectSummary)} action={<AwayAllButton />}>
      Systems
    </Title>
  );
}

export function SystemListScreen({ navigation }) {
  const isTablet = useIsTablet();
  const ids = useSelector(selectSystemIds);
  const open = useCallback((systemId) => navigation.navigate('System', { systemId }), [navigation]);
  const many = ids.length > FIT_ON_A_SCREEN;
  const Item = many ? SystemRow : SystemCard;
  return (
    <Screen
      wide={isTablet}
      footer={
        <AddButtons
          onAdd={() => navigation.navigate('AddSystem')}
          onJoin={() => navigation.navigate('Join')}
        />
      }
    >
      <ListTitle />
      <AwayAllBanner />
      {many ? <NeedingAttention onOpen={open} /> : null}
      {ids.length ? (
        <Grid
          ids={ids}
          firstRows={12}
          gap={many ? 4 : space.gap}
          columns={isTablet ? 3 : 1}
          renderItem={(systemId) => <Item systemId={systemId} onOpen={open} />}
        />
      ) : (
        <NoSystems />
      )}
      <ClosedAppHint />
    </Screen>
  );
}

const styles = StyleSheet.create({
  obstacle: { textAlign: 'center' },
  buttons: { justifyContent: 'center' },
  add: { flexGrow: 1 },
});
