import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

/** A row of a card that leads somewhere. */
export function ListRow({ icon, title, note, tone, ...touch }) {
  return (
    <Touchable label={note ? `${title}, ${note}` : title} {...touch}>
      <Row style={styles.row}>
        {icon ? <Icon name={icon} tone="caption" /> : null}
        <Fill>
          <AppText kind="label" tone={tone}>
            {title}
          </AppText>
          {note ? (
            <AppText kind="caption" tone="caption">
              {note}
            </AppText>
          ) : null}
        </Fill>
        <Icon name="chevron-right" tone="caption" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.gap, paddingVertical: 4 } });
