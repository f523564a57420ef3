import { FlatList } from 'react-native';
import { TextButton } from './buttons';
import { columnStyle, contentStyle } from './Screen';
import { Outdated, Unloaded, isOutdated } from './states';

/** A list that draws only the rows in view. */
export function LongList({ items, renderItem, empty, header, footer }) {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={(item) => String(item.id)}
      initialNumToRender={6}
      tabIndex={0}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={[columnStyle, contentStyle]}
    />
  );
}

/** The rows of a paged query, with the way to older ones. */
export function PagedList({ query, what, arrange = (items) => items, ...list }) {
  if (!query.currentData) return <Unloaded query={query} what={what} />;
  const older = (
    <TextButton disabled={query.isFetchingNextPage} onPress={() => query.fetchNextPage()}>
      {query.isFetchNextPageError ? 'Could not load more. Try again' : 'Show older'}
    </TextButton>
  );
  const items = arrange(query.currentData.pages.flatMap((page) => page.items));
  return (
    <LongList
      items={items}
      header={isOutdated(query) ? <Outdated query={query} /> : null}
      footer={query.hasNextPage ? older : null}
      {...list}
    />
  );
}
