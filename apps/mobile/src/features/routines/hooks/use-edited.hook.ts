import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/db/use-logbook.hook';

export const NEW_ID = 'new';

/** The record that an editor's path names: null for a new one, and undefined while it loads. */
export function useEdited<Type extends 'Routine' | 'IntervalTimer'>(
  type: Type
) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord(type, id === NEW_ID ? null : id);
  return { id, record, isGone: id !== NEW_ID && record === null };
}
