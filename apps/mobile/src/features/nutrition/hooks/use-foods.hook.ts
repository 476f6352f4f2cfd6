import { useRead } from '@/db/use-logbook.hook';
import { matcherFor } from '@/lib/utils/search.utils';
import { listFoods } from '../food.repository';

/** The saved foods whose names match, recent first. */
export function useFoods(query = '') {
  const foods = useRead(
    { key: ['foods'], topics: ['Food', 'FoodLog'] },
    listFoods
  );
  const matches = matcherFor(query);
  return foods?.filter(({ name }) => matches(name));
}
