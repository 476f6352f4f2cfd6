import { useEffect } from 'react';
import { useStored } from '@/lib/storage/stored-value';
import type { MemoryKey } from '../remembered';
import { draftAt } from './use-draft-form.hook';

/**
 * Once a form is half filled, writes into its draft a starting value that a
 * restart would change: the day in view, say, or the name that was searched for.
 */
export function usePinnedField(
  key: MemoryKey,
  name: string,
  value: string | null
) {
  const draft = useStored(draftAt(key));
  useEffect(() => {
    if (value && draft && !(name in draft))
      draftAt(key).set({ ...draft, [name]: value });
  }, [draft, key, name, value]);
}
