import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { footerMeasured } from '../../store/messagesSlice';
import { size, space } from '../../theme';
import { IconButton } from './buttons';
import { Fill, Row } from './layout';
import { AppText } from './AppText';

// A longer title is set smaller, and wraps: names may differ only at their ends.
const LONG_TITLE = 22;

/** A tab's large title. */
export function Title({ children, note, action }) {
  return (
    <View style={styles.title}>
      <Row wrap style={styles.spread}>
        <AppText kind="title" role="heading">
          {children}
        </AppText>
        {action}
      </Row>
      {note ? <AppText tone="caption">{note}</AppText> : null}
    </View>
  );
}

/** An inner screen's bar: the way back, its name, and its actions as children. */
export function TopBar({ title, tone, back = true, children }) {
  const navigation = useNavigation();
  // After a reload on the web there may be no screen below this one.
  const goBack = () =>
    navigation.getState().index > 0 ? navigation.goBack() : navigation.replace('SystemList');
  return (
    <Row style={styles.bar}>
      {back ? (
        <IconButton
          icon="chevron-left"
          label="Back"
          tone={tone}
          onPress={goBack}
          style={styles.back}
        />
      ) : null}
      <Fill>
        <AppText kind={title.length > LONG_TITLE ? 'label' : 'heading'} tone={tone} role="heading">
          {title}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}

function Footer({ children }) {
  const dispatch = useDispatch();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      dispatch(footerMeasured(height));
      return () => dispatch(footerMeasured(0));
    }, [dispatch, height]),
  );
  return (
    <View
      style={[columnStyle, styles.footer]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

/** A scrolling column between a fixed `header` and a pinned `footer`. */
export function Screen({ header, footer, wide, children }) {
  const column = [columnStyle, wide && styles.wide];
  return (
    <View style={styles.screen}>
      {header ? <View style={column}>{header}</View> : null}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, contentStyle]}
      >
        {children}
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.padding,
  },
  wide: { maxWidth: 1400, paddingHorizontal: 24 },
  // The last control scrolls clear of the foot message.
  content: { flexGrow: 1, gap: space.gap, paddingTop: 4, paddingBottom: size.footMessage },
  footer: { gap: space.tight, paddingVertical: space.tight },
  title: { paddingTop: 24, paddingBottom: 4 },
  spread: { justifyContent: 'space-between' },
  bar: { minHeight: 56, columnGap: 4 },
  back: { marginLeft: -space.gap },
});

export const columnStyle = styles.column;
export const contentStyle = styles.content;
