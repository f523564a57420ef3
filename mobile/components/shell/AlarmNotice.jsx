import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SEVERITY_LOOKS } from '../../helpers/alarmWords';
import { usePalette } from '../../hooks/usePalette';
import { noticeDismissed } from '../../store/messagesSlice';
import { size, space } from '../../theme';
import { IconButton } from '../ui/buttons';
import { Glyph } from '../ui/Glyph';
import { Card, Row } from '../ui/layout';
import { Touch } from '../ui/Touch';
import { Words } from '../ui/Words';

const SHOWN_FOR = 8000;

/** The in-app notice of a new alarm, which needs no permission. */
export function AlarmNotice({ onOpen }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const notice = useSelector((state) => state.messages.notices[0]);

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
    <View style={styles.place}>
      <Card role="alert" style={[styles.card, { borderColor: palette[tone] }]}>
        <Row>
          <Glyph name={icon} tone={tone} size={24} />
          <Touch
            label={`New alarm: ${notice.title}. ${notice.body}`}
            onPress={open}
            style={styles.words}
          >
            <Words kind="label">{notice.title}</Words>
            <Words kind="caption" tone="caption" numberOfLines={2}>
              {notice.body}
            </Words>
          </Touch>
          <IconButton icon="close" label="Dismiss" tone="caption" onPress={dismiss} />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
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
