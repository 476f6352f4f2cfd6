import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CardSlice, Group } from '@/components/ui/card';
import { LongList } from '@/components/ui/long-list';
import { groupBy } from '@/lib/utils/list.utils';
import type { PagedRead } from '../hooks/use-paged-read.hook';

interface Props<Entry> {
  page: PagedRead<Entry>;
  /** The heading that an entry stands under: its day, or its month. */
  headingOf: (entry: Entry) => string;
  /** A total beside a heading, shown only once all its entries are loaded. */
  totalOf?: (entries: Entry[]) => string;
  renderRow: (entry: Entry) => ReactNode;
  header?: ReactElement | null;
  empty: ReactElement;
}

/** A log, newest first, in a card under each heading. For a `Screen` with `scroll={false}`. */
export function LogList<Entry extends { id: string }>({
  page: { items, next, loadMore },
  headingOf,
  totalOf,
  renderRow,
  header,
  empty
}: Props<Entry>) {
  const cutShort = next && headingOf(next);
  const rows = [...groupBy(items ?? [], headingOf)].flatMap(
    ([heading, entries]) =>
      entries.map((entry, index) => ({
        entry,
        heading: index === 0 ? heading : null,
        total:
          index === 0 && heading !== cutShort ? totalOf?.(entries) : undefined,
        last: index === entries.length - 1
      }))
  );

  return (
    <LongList
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      getItemType={({ heading }) => (heading ? 'first' : 'other')}
      onEndReached={loadMore}
      ListHeaderComponent={header && <View className="pb-5">{header}</View>}
      ListEmptyComponent={items && empty}
      renderItem={({ item: { entry, heading, total, last } }) => {
        const slice = (
          <CardSlice first={!!heading} last={last}>
            {renderRow(entry)}
          </CardSlice>
        );
        return (
          <View className={last ? 'pb-5' : 'pb-0'}>
            {heading ? (
              <Group title={heading} aside={total}>
                {slice}
              </Group>
            ) : (
              slice
            )}
          </View>
        );
      }}
    />
  );
}
