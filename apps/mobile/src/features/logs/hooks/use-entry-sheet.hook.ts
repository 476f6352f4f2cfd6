import * as z from 'zod';
import { useRemembered, type MemoryKey } from '@/sections/remembered';

const targetSchema = z
  .object({ id: z.string().nullable(), variant: z.string() })
  .nullable()
  .catch(null);

/** Controls an `EntrySheet`, and remembers that it was open. */
export function useEntrySheet(key: MemoryKey) {
  const [target, setTarget] = useRemembered(`${key}/open`, targetSchema);
  return {
    target,
    draftKey: `${key}/draft/${target?.id ?? `new/${target?.variant}`}` as const,
    /** Opens it for a new entry. Each variant keeps a draft of its own. */
    add: (variant = '') => setTarget({ id: null, variant }),
    edit: (id: string) => setTarget({ id, variant: '' }),
    close: () => setTarget(null)
  };
}

export type EntrySheetControl = ReturnType<typeof useEntrySheet>;
