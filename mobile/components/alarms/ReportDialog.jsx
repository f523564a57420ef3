import { useState } from 'react';
import { useSelector } from 'react-redux';
import { installerReport } from '../../helpers/installerReport';
import { shareSheet } from '../../services/share';
import { useActivityInfiniteQuery, useHistoryQuery } from '../../store/records';
import { selectTempUnit } from '../../store/selectors';
import { MainButton } from '../ui/buttons';
import { Sheet } from '../ui/Sheet';
import { Loading } from '../ui/states';
import { AppText } from '../ui/AppText';

/** Shows the owner exactly what the installer will get, then hands it to the share sheet. */
export function ReportDialog({ alarm, onClose }) {
  const tempUnit = useSelector(selectTempUnit);
  const system = useSelector((state) => state.systems.byId[alarm.systemId]);
  const historyOf = system?.zones.find(({ id }) => id === alarm.zoneId) ?? system?.zones[0];
  const history = useHistoryQuery({ zoneId: historyOf?.id, range: '24h' }, { skip: !historyOf });
  const activity = useActivityInfiniteQuery(alarm.systemId);
  const [outcome, setOutcome] = useState(null);
  if (!system) return null;

  const loading = history.isLoading || activity.isLoading;
  const records = { history: history.data, activity: activity.data?.pages[0].items };
  const text = installerReport({ alarm, system, historyOf, ...records }, tempUnit);
  const gap =
    (history.isError || activity.isError) && 'Recent readings and activity could not be loaded.';
  const note = outcome || gap || (!shareSheet && 'Select the text to copy it.');

  const send = () =>
    shareSheet.send(`Alarm ${alarm.code} at ${system.name}`, text).then(
      () => setOutcome(shareSheet.done),
      (error) =>
        setOutcome(
          error.name === 'AbortError'
            ? null
            : 'It could not be shared. Select the text to copy it.',
        ),
    );
  const action = shareSheet && (
    <MainButton small disabled={loading} onPress={send}>
      {shareSheet.label}
    </MainButton>
  );

  return (
    <Sheet title="Report for your installer" closeLabel="Close" onClose={onClose} action={action}>
      {note ? (
        <AppText tone="accent" role="alert">
          {note}
        </AppText>
      ) : null}
      {loading ? (
        <Loading />
      ) : (
        <AppText kind="caption" selectable tabIndex={0}>
          {text}
        </AppText>
      )}
    </Sheet>
  );
}
