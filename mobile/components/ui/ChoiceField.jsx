import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { Row } from './layout';
import { Spinner } from './Spinner';

export function ChoiceField({ pending, shown, ...choice }) {
  return (
    <Choice {...choice}>
      <AppText kind="caption" tone="caption">
        {choice.label}
      </AppText>
      <Row style={styles.value}>
        <AppText kind="label">{shown}</AppText>
        {pending ? <Spinner /> : <Icon name="menu-down" />}
      </Row>
    </Choice>
  );
}

const styles = StyleSheet.create({ value: { columnGap: 2 } });
