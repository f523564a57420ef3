import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Card, Fill, Row, Rule } from './layout';

/** A heading, and a card with a rule between its rows. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText kind="label" tone="caption" role="heading">
        {title}
      </AppText>
      <Card>
        {Children.toArray(children).map((row, position) => (
          <Fragment key={row.key}>
            {position ? <Rule /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

/** A row that leads nowhere. Its controls are its children. */
export function SectionRow({ icon, title, note, children }) {
  return (
    <Row style={styles.row}>
      <Icon name={icon} tone="caption" />
      <Fill>
        <AppText kind="label">{title}</AppText>
        <AppText kind="caption" tone="caption">
          {note}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight },
  row: { minHeight: size.touch, columnGap: space.gap, paddingVertical: 4 },
});
