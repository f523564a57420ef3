import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { readyWeeks } from '../../helpers/readyWeeks';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card, Rule } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

export function ReadyWeeks({ cools, disabled, onChoose }) {
  return (
    <>
      <View style={styles.heading}>
        <AppText kind="heading" role="heading">
          Start from a ready week
        </AppText>
        <AppText kind="caption" tone="caption">
          It switches the schedule on. You can change any slot afterwards.
        </AppText>
      </View>
      <Card>
        {readyWeeks(cools).map(({ name, icon, note, slots }, position) => (
          <Fragment key={name}>
            {position ? <Rule /> : null}
            <ListRow
              icon={icon}
              title={name}
              note={note}
              disabled={disabled}
              onPress={() => onChoose(slots)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.tight } });
