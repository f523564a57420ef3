import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { messageDismissed, reportingFailure } from '../../store/messagesSlice';
import { radius, size, space } from '../../theme';
import { Icon } from '../ui/Icon';

const SHOWN_FOR = 8000;

const CloseIcon = () => <Icon name="close" />;

export function FootMessage() {
  const dispatch = useDispatch();
  const message = useSelector((state) => state.messages.foot);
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
      wrapperStyle={styles.container}
      style={styles.bar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  container: { bottom: size.tabBar + space.tight, maxWidth: size.column, alignSelf: 'center' },
  bar: { borderRadius: radius.inset },
  undo: { minHeight: size.touch },
});
