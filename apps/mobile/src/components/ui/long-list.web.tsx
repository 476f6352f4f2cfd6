import { FlatList, type FlatListProps } from 'react-native';
import type * as Native from './long-list';

/** FlashList measures its first rows in several passes, each a full layout in a browser. */
export const LongList: typeof Native.LongList = props => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    initialNumToRender={12}
    windowSize={5}
    contentContainerClassName="grow px-4 pb-6 pt-1"
    {...(props as FlatListProps<unknown>)}
  />
);
