import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/chip';
import { chosenEaterId } from '../chosen-eater.store';
import type { Eater } from '../hooks/use-eater.hook';

export function EaterChips({
  eaters,
  chosen
}: {
  eaters: Eater[];
  chosen: Eater;
}) {
  const { t } = useTranslation();
  return (
    <ChipRow scroll label={t('nutrition.whose')}>
      {eaters.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === chosen.id}
          onPress={() => chosenEaterId.set(id)}
        />
      ))}
    </ChipRow>
  );
}
