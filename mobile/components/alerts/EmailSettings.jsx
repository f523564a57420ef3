import { emailStatus } from '../../helpers/alertText';
import { useAction } from '../../hooks/useAction';
import { switchEmail } from '../../store/alertActions';
import { TextButton } from '../ui/buttons';
import { Row } from '../ui/layout';
import { ToggleRow } from '../ui/Toggle';
import { ChannelStatus } from './ChannelStatus';

export function EmailSettings({ email, disabled }) {
  const [run, busy] = useAction();
  return (
    <>
      <ToggleRow
        title="Alerts by email"
        value={email.status === 'on' || email.status === 'pending'}
        pending={busy}
        disabled={disabled || email.status === 'unavailable'}
        onChange={(on) => run(switchEmail(on))}
      />
      <ChannelStatus describe={emailStatus} channel={email} />
      {email.status === 'pending' ? (
        <Row>
          <TextButton disabled={disabled} onPress={() => run(switchEmail(true))}>
            Send the link again
          </TextButton>
        </Row>
      ) : null}
    </>
  );
}
