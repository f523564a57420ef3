import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SEVERITY_LOOKS } from '../../helpers/alarmText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { noticeDismissed } from '../../store/messagesSlice';
import { size, space } from '../../theme';
import { IconButton } from '../ui/buttons';
import { Icon } from '../ui/Icon';
import { Card, Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';

const SHOWN_FOR = 8000;

/** The in-app notice of a new alarm, which needs no permission. */
export function AlarmNotice({ onOpen }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const notice = useSelector((state) => state.messages.notices[0]);
  useAnnouncement(notice && `${notice.title}. ${notice.body}`);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed(notice.id)), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) return null;
  const { icon, tone } = SEVERITY_LOOKS[notice.severity];
  const dismiss = () => dispatch(noticeDismissed(notice.id));
  function open() {
    dismiss();
    onOpen(notice.data);
  }

  return (
    <View style={styles.container}>
      <Card role="alert" style={[styles.card, { borderColor: palette[tone] }]}>
        <Row>
          <Icon name={icon} tone={tone} size={24} />
          <Touchable
            label={`New alarm: ${notice.title}. ${notice.body}`}
            onPress={open}
            style={styles.words}
          >
            <AppText kind="label">{notice.title}</AppText>
            <AppText kind="caption" tone="caption" numberOfLines={2}>
              {notice.body}
            </AppText>
          </Touchable>
          <IconButton icon="close" label="Dismiss" tone="caption" onPress={dismiss} />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    padding: space.tight,
  },
  card: { borderWidth: 1, paddingRight: 4 },
  words: { flex: 1 },
});
