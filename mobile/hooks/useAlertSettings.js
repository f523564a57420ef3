import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useAlertSettingsQuery } from '../store/alertActions';
import { selectReadOnly } from '../store/selectors';

/** The query for the account's alert settings, renewed `every` so many ms while its screen shows. */
export function useAlertSettings(every) {
  const focused = useIsFocused();
  const readOnly = useSelector(selectReadOnly);
  return useAlertSettingsQuery(undefined, { pollingInterval: focused && !readOnly ? every : 0 });
}
