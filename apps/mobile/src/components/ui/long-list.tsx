import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useRefreshControl } from './pull-to-refresh';

/** A list of any length, for a `Screen` with `scroll={false}`. */
export function LongList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
      // A new entry goes on top, and should push the others down in view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        // An empty list's hint stands in the middle, as on any other screen.
        flexGrow: props.data?.length ? 0 : 1,
        paddingHorizontal: 16,
        paddingTop: 4,
        paddingBottom: 24
      }}
      {...props}
    />
  );
}
