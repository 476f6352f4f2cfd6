import { useRead } from '@/db/use-logbook.hook';
import { readTags } from '../mood.repository';

export const useTags = () =>
  useRead({ key: ['mood-tags'], topics: ['Tag', 'TagGroup'] }, readTags);
