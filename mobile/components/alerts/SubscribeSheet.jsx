import { isThisMachine } from '@hvac-zone-control/core';
import { View } from 'react-native';
import { ntfyApp } from '../../services/ntfyApp';
import { MainButton } from '../ui/buttons';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';
import { Callout } from '../ui/states';
import { AppText } from '../ui/AppText';

function Progress({ connected, opened }) {
  if (connected) return <Callout icon="check" tone="online" text="A phone is connected." />;
  if (ntfyApp.takesLinks && !opened) {
    const text = 'Install ntfy from F-Droid or Google Play, then press Open ntfy.';
    return <Callout icon="alert-outline" tone="warning" text={text} />;
  }
  return <Callout busy tone="caption" text="Waiting for a phone" />;
}

// It takes the focus, so that a keyboard can scroll to it on a small screen.
function Detail({ name, value }) {
  return (
    <View accessible tabIndex={0}>
      <AppText kind="caption" tone="caption">
        {name}
      </AppText>
      <AppText kind="note" selectable>
        {value}
      </AppText>
    </View>
  );
}

/** The ways to give a new feed's address to the ntfy app, on this phone or another. */
export function SubscribeSheet({ serverUrl, topic, link, opened, connected, onOpen, onClose }) {
  const open = (
    <MainButton small onPress={onOpen}>
      Open ntfy
    </MainButton>
  );
  return (
    <Sheet
      holds
      title="Subscribe with ntfy"
      closeLabel="Done"
      onClose={onClose}
      action={ntfyApp.takesLinks && !connected ? open : null}
    >
      <Progress connected={connected} opened={opened} />
      {isThisMachine(new URL(serverUrl).hostname) ? (
        <AppText kind="note" tone="warning">
          A phone cannot reach this address. Open the app by the server’s address on your network,
          and subscribe there.
        </AppText>
      ) : null}
      <AppText>
        Scan this with an Android phone that has ntfy, or add the topic in ntfy by hand.
      </AppText>
      <QrCode value={link} label="QR code that subscribes the ntfy app" />
      <Detail name="Topic" value={topic} />
      <Detail name="Use another server" value={serverUrl} />
      <AppText kind="caption" tone="caption">
        Anyone with the topic can read your alarms. It is shown only now. If ntfy does not connect,
        remove its older Zone Control subscriptions.
      </AppText>
    </Sheet>
  );
}
