import { useState } from 'react';
import type { Db } from '@/db/connection.types';
import { useRead, type ReadOptions } from '@/db/use-logbook.hook';

const PAGE_SIZE = 40;

/**
 * The start of a long list, which grows as it is scrolled. It keeps the old rows
 * in view when its key changes, so remount it for another subject.
 */
export function usePagedRead<Item>(
  { key, topics }: ReadOptions,
  read: (db: Db, limit: number) => PromiseLike<Item[]>
) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const page = useRead(
    { key: [...key, limit], topics, keepPrevious: true },
    async db => {
      const items = await read(db, limit + 1);
      return { items: items.slice(0, limit), next: items[limit] };
    }
  );

  return {
    items: page?.items,
    /** The first item that is not shown, if there is one. */
    next: page?.next,
    loadMore: () => page?.next && setLimit(page.items.length * 2)
  };
}

export type PagedRead<Item> = ReturnType<typeof usePagedRead<Item>>;
