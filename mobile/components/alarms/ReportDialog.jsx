import { useSelector } from 'react-redux';
import { installerReport } from '../../helpers/installerReport';
import { useAlarmReportQuery } from '../../store/records';
import { selectTempUnit } from '../../store/selectors';
import { AppText } from '../ui/AppText';
import { ShareDialog } from '../ui/ShareDialog';
import { Loading } from '../ui/states';

/** Shows the owner exactly what the installer will get, then hands it to the share sheet. */
export function ReportDialog({ entry, onClose }) {
  const tempUnit = useSelector(selectTempUnit);
  const system = useSelector((state) => state.systems.byId[entry.systemId]);
  const { data: report, isLoading, isError } = useAlarmReportQuery(entry.id);
  if (!system) return null;
  const text = installerReport({ entry, system, report }, tempUnit);
  return (
    <ShareDialog
      title="Report for your installer"
      subject={`Alarm ${entry.code} at ${system.name}`}
      text={text}
      disabled={isLoading}
      onClose={onClose}
    >
      {isError ? (
        <AppText tone="accent" role="alert">
          The readings, activity and other alarms of that time could not be loaded.
        </AppText>
      ) : null}
      {isLoading ? (
        <Loading />
      ) : (
        <AppText kind="caption" selectable tabIndex={0}>
          {text}
        </AppText>
      )}
    </ShareDialog>
  );
}
