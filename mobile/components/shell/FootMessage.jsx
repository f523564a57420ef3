import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { messageDismissed, reportingFailure } from '../../store/messagesSlice';
import { radius, size } from '../../theme';
import { Icon } from '../ui/Icon';

const SHOWN_FOR = 8000;

const CloseIcon = () => <Icon name="close" />;

export function FootMessage() {
  const dispatch = useDispatch();
  const message = useSelector((state) => state.messages.foot);
  const footerHeight = useSelector((state) => state.messages.footerHeight);
  useAnnouncement(message?.text);
  if (!message) return null;
  const dismiss = () => dispatch(messageDismissed(message.id));
  return (
    <Snackbar
      key={message.id}
      visible
      duration={SHOWN_FOR}
      onDismiss={dismiss}
      onIconPress={message.undo ? undefined : dismiss}
      icon={CloseIcon}
      iconAccessibilityLabel="Dismiss message"
      action={
        message.undo && {
          label: 'Undo',
          contentStyle: styles.undo,
          onPress: () => dispatch(reportingFailure(message.undo)),
        }
      }
      wrapperStyle={[styles.container, { bottom: size.tabBar + footerHeight }]}
      style={styles.bar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: size.column, alignSelf: 'center' },
  bar: { borderRadius: radius.inset },
  undo: { minHeight: size.touch },
});
