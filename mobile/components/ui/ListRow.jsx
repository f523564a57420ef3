import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Glyph } from './Glyph';
import { Fill, Row } from './layout';
import { Touch } from './Touch';
import { Words } from './Words';

/** A row of a card that leads somewhere. */
export function ListRow({ icon, title, note, tone, ...touch }) {
  return (
    <Touch label={note ? `${title}, ${note}` : title} {...touch}>
      <Row style={styles.row}>
        {icon ? <Glyph name={icon} tone="caption" /> : null}
        <Fill>
          <Words kind="label" tone={tone}>
            {title}
          </Words>
          {note ? (
            <Words kind="caption" tone="caption">
              {note}
            </Words>
          ) : null}
        </Fill>
        <Glyph name="chevron-right" tone="caption" />
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.gap, paddingVertical: 4 } });
