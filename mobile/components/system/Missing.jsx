import { systemIdOf } from '@hvac-zone-control/core';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { Screen, TopBar } from '../ui/Screen';
import { Empty, Loading } from '../ui/states';

/** Returns to the list if this screen's system was removed while the screen was open. */
function useLeaveIfRemoved() {
  const navigation = useNavigation();
  const store = useStore();
  const { systemId, zoneId } = useRoute().params;
  const [removed] = useState(() =>
    store.getState().systems.removed.includes(systemId ?? systemIdOf(zoneId)),
  );
  const focused = useIsFocused();
  useEffect(() => {
    if (removed && focused) navigation.popTo('SystemList');
  }, [navigation, removed, focused]);
}

/** Stands in for a screen whose system or zone is not loaded yet, or is gone. */
export function Missing({ what }) {
  const loaded = useSelector((state) => state.systems.loaded);
  useLeaveIfRemoved();
  return (
    <Screen header={<TopBar title={what} />}>
      {loaded ? (
        <Empty
          icon="help"
          title={`${what} not found`}
          note="It may have been removed. Go back to your systems."
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
