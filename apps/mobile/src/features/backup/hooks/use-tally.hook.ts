import { RECORD_TYPES } from '@logbook/core/records';
import { useRead } from '@/db/use-logbook.hook';
import { useRegistry } from '@/sections/hooks/use-sections.hook';
import { SYNC_TOPIC } from '@/sync/scope.repository';
import { tallyLogbook } from '../tally';

export function useTally() {
  const registry = useRegistry();
  return useRead(
    { key: ['tally'], topics: [...RECORD_TYPES, SYNC_TOPIC] },
    db => tallyLogbook(db, registry)
  );
}
