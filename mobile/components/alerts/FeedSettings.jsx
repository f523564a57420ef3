import { useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { feedStatus, subscribeLink } from '../../helpers/alertText';
import { useAction } from '../../hooks/useAction';
import { ntfyApp } from '../../services/ntfyApp';
import { startFeed, stopFeed } from '../../store/alertActions';
import { changePreferences } from '../../store/sessionActions';
import { TextButton } from '../ui/buttons';
import { ConfirmDialog } from '../ui/formDialogs';
import { Row } from '../ui/layout';
import { Overlay } from '../ui/Sheet';
import { ToggleRow } from '../ui/Toggle';
import { AppText } from '../ui/AppText';
import { ChannelStatus } from './ChannelStatus';
import { SubscribeSheet } from './SubscribeSheet';

function RingsHere({ feed }) {
  const [run] = useAction();
  const feedId = useSelector((state) => state.preferences.feedId);
  return (
    <ToggleRow
      title="ntfy is on this phone"
      note="This app then stays quiet about what ntfy announces."
      value={feedId === feed.id}
      onChange={(on) => run(changePreferences({ feedId: on ? feed.id : null }))}
    />
  );
}

export function FeedSettings({ feed, disabled }) {
  const dispatch = useDispatch();
  const [run, busy] = useAction();
  const [question, setQuestion] = useState(null);
  // The server shows a topic only once, so it is held while its sheet is open.
  const [made, setMade] = useState(null);

  async function offerToNtfy({ id, topic, serverUrl }) {
    const link = subscribeLink(serverUrl, topic);
    const opened = ntfyApp.takesLinks && (await ntfyApp.open(link));
    setMade({ id, topic, serverUrl, link, opened });
    if (opened) await dispatch(changePreferences({ feedId: id }));
  }

  const subscribe = async () => offerToNtfy(await dispatch(startFeed()));

  const replacing = {
    title: 'Replace the feed?',
    text: 'The feed gets a new secret address. Phones that use the present one must subscribe again.',
    submitLabel: 'Replace',
    onSubmit: subscribe,
  };
  const ending = {
    title: 'End the feed?',
    text: 'Phones that are subscribed to it get no more alarms.',
    submitLabel: 'End',
    onSubmit: () => dispatch(stopFeed()),
  };

  function close() {
    setQuestion(null);
    setMade(null);
  }

  return (
    <>
      <AppText kind="label">Phone feed</AppText>
      <AppText kind="caption" tone="caption">
        The free ntfy app listens to your server and rings at once on Android. It is not instant on
        an iPhone: use email there.
      </AppText>
      <ChannelStatus describe={feedStatus} channel={feed} />
      <Row wrap>
        <TextButton
          disabled={disabled || busy}
          onPress={() => (feed ? setQuestion(replacing) : run(subscribe))}
        >
          {feed ? 'Subscribe again' : 'Subscribe with ntfy'}
        </TextButton>
        {feed ? (
          <TextButton disabled={disabled} onPress={() => setQuestion(ending)}>
            End the feed
          </TextButton>
        ) : null}
      </Row>
      {feed && Platform.OS === 'android' ? <RingsHere feed={feed} /> : null}
      {made || question ? (
        <Overlay label="Phone feed" onClose={close}>
          {made ? (
            <SubscribeSheet
              {...made}
              connected={feed?.id === made.id && feed.connected}
              onOpen={() => run(() => offerToNtfy(made))}
              onClose={close}
            />
          ) : (
            <ConfirmDialog {...question} onClose={() => setQuestion(null)} />
          )}
        </Overlay>
      ) : null}
    </>
  );
}
