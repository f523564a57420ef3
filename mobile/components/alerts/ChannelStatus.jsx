import { shallowEqual, useSelector } from 'react-redux';
import { selectServerNow } from '../../store/selectors';
import { AppText } from '../ui/AppText';

/** The line that `describe(channel, now)` gives. */
export function ChannelStatus({ describe, channel }) {
  const { text, tone } = useSelector(
    (state) => describe(channel, selectServerNow(state)),
    shallowEqual,
  );
  return (
    <AppText kind="note" tone={tone}>
      {text}
    </AppText>
  );
}
