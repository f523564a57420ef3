import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius, size, space } from '../../theme';
import { TextButton } from './buttons';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { Spinner } from './Spinner';
import { AppText } from './AppText';

export function Empty({ icon, title, note, children }) {
  return (
    <View style={styles.centre}>
      <Icon name={icon} tone="caption" size={40} />
      <AppText kind="heading" style={styles.text}>
        {title}
      </AppText>
      {note ? (
        <AppText tone="caption" style={styles.text}>
          {note}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

export function Loading() {
  return (
    <View style={styles.centre}>
      <Spinner label="Loading" />
    </View>
  );
}

export function LoadFailed({ what, note, onRetry }) {
  return (
    <Empty icon="cloud-off-outline" title={`Could not load ${what}`} note={note}>
      <TextButton onPress={onRetry}>Try again</TextButton>
    </Empty>
  );
}

/** What stands in for a query that has no data yet. */
export function Unloaded({ query, what }) {
  if (!query.isError || query.isFetching) return <Loading />;
  return <LoadFailed what={what} note={query.error.message} onRetry={() => query.refetch()} />;
}

export const isOutdated = ({ currentData, isError, isFetching, isFetchNextPageError }) =>
  Boolean(currentData) && isError && !isFetching && !isFetchNextPageError;

/** Goes above a query's data, and says so if it could not be brought up to date. */
export function Outdated({ query }) {
  return isOutdated(query) ? (
    <Callout icon="cloud-off-outline" tone="caption" text="This may be out of date.">
      <TextButton onPress={() => query.refetch()}>Try again</TextButton>
    </Callout>
  ) : null;
}

/** An outlined line that stands out from the cards around it. Children go at its end. */
export function Callout({ icon, tone, text, busy, children }) {
  return (
    <Row wrap style={[styles.callout, { borderColor: usePalette()[tone] }]}>
      {busy ? <Spinner /> : <Icon name={icon} tone={tone} />}
      <Fill style={styles.calloutBody}>
        <AppText kind="note" style={styles.calloutText}>
          {text}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    padding: space.padding,
  },
  text: { textAlign: 'center', maxWidth: 320 },
  callout: {
    minHeight: size.touch,
    justifyContent: 'flex-end',
    alignContent: 'center',
    paddingHorizontal: space.gap,
    borderWidth: 1,
    borderRadius: radius.inset,
  },
  calloutBody: { minWidth: 120 },
  calloutText: { paddingVertical: space.tight },
});
