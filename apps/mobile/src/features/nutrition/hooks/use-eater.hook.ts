import { ME } from '@logbook/core/ids';
import { useTranslation } from 'react-i18next';
import { useSubjects } from '@/features/subjects/hooks/use-subjects.hook';
import { useStored } from '@/lib/storage/stored-value';
import { useIsVisible } from '@/sections/hooks/use-sections.hook';
import { chosenEaterId } from '../chosen-eater.store';
import { peoplePart } from '../nutrition.section';

/** Me, or a tracked person. */
export interface Eater {
  id: string;
  name: string;
}

/** Me, then the people unless they are hidden. Undefined while they load. */
export function useEaters(): Eater[] | undefined {
  const { t } = useTranslation();
  const showsPeople = useIsVisible(peoplePart);
  const people = useSubjects(showsPeople ? 'person' : null);
  const me = { id: ME, name: t('nutrition.me') };
  return showsPeople ? people && [me, ...people] : [me];
}

/** Whose log is in view: the one chosen last, or Me while that person is hidden or gone. */
export function useEater() {
  const eaters = useEaters();
  const chosenId = useStored(chosenEaterId);
  return eaters?.find(({ id }) => id === chosenId) ?? eaters?.[0];
}
