import { useEffect } from 'react';
import { useStored } from '@/lib/storage/stored-value';
import { draftAt } from '@/sections/hooks/use-draft-form.hook';
import type { MemoryKey } from '@/sections/remembered';

/**
 * Once a form is half filled, writes into its draft a starting value that a
 * restart would change: the day in view, or the name that was searched for.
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
