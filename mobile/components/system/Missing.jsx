import { useSelector } from 'react-redux';
import { Screen, TopBar } from '../ui/Screen';
import { Empty, Loading } from '../ui/states';

/** Stands in for a screen whose system or zone is not loaded yet, or is gone. */
export function Missing({ what }) {
  const loaded = useSelector((state) => state.systems.loaded);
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
