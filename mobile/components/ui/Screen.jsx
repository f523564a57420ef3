import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { IconButton } from './buttons';
import { Fill, Row } from './layout';
import { AppText } from './AppText';

/** A tab's large title. */
export function Title({ children, note }) {
  return (
    <View style={styles.title}>
      <AppText kind="title" role="heading">
        {children}
      </AppText>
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
        <AppText kind="heading" tone={tone} role="heading" numberOfLines={1}>
          {title}
        </AppText>
      </Fill>
      {children}
    </Row>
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
      {footer ? <View style={[columnStyle, styles.footer]}>{footer}</View> : null}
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
  content: { flexGrow: 1, gap: space.gap, paddingTop: 4, paddingBottom: space.padding },
  footer: { gap: space.tight, paddingVertical: space.tight },
  title: { paddingTop: 24, paddingBottom: 4 },
  bar: { minHeight: 56, columnGap: 4 },
  back: { marginLeft: -space.gap },
});

export const columnStyle = styles.column;
export const contentStyle = styles.content;
