import { useRemembered, useRememberedOpen } from '@/sections/remembered';
import { filterSchema, NO_FILTER, type MoodFilter } from '../mood-filter';
import { tagsAmong, type TagSet } from '../tag.utils';

/** The one filter of the journal and the trends, and whether its sheet is open. */
export function useMoodFilter(tagSet: TagSet) {
  const [stored, setStored] = useRemembered('mood/filter', filterSchema);
  const [isOpen, setOpen] = useRememberedOpen('mood/filtering');
  // A deleted tag has no chip to untick, so it must not go on filtering.
  const tagIds = tagsAmong(tagSet, stored.tagIds).map(({ id }) => id);
  const filter = { ...stored, tagIds };

  return {
    filter,
    tagSet,
    isOpen,
    setOpen,
    change: (changes: Partial<MoodFilter>) =>
      setStored({ ...filter, ...changes }),
    clear: () => setStored(NO_FILTER)
  };
}

export type FilterControl = ReturnType<typeof useMoodFilter>;
