import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useLogbook } from '@/db/use-logbook.hook';
import type { EntryForm } from '@/features/logs/components/entry-sheet';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { usePinnedField } from '@/sections/hooks/use-pinned-field.hook';
import { foodRules, foodTexts } from '../food-input';
import { saveFood } from '../food.repository';
import { per100OfFood, type Food } from '../food.utils';
import { BarcodeField, FoodFields } from './food-fields';
import { ProductCredit } from './product-credit';

interface Props extends EntryForm<'Food'> {
  /** What a new food's name starts as. */
  name: string;
  onStored?: (food: Food) => void;
}

export function SavedFoodForm({
  entry,
  draftKey,
  onSaved,
  name,
  onStored
}: Props) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  usePinnedField(draftKey, 'name', entry ? null : name);
  const form = useDraftForm({
    key: draftKey,
    initial: foodTexts(
      entry
        ? { ...entry, grams: entry.servingG, per100: per100OfFood(entry) }
        : { name, grams: 100 }
    ),
    rules: foodRules,
    save: food => write(tx => saveFood(tx, food, entry?.id)).then(onStored),
    onSaved
  });

  return (
    <>
      <FoodFields bind={form.bind} gramsLabel={t('nutrition.foods.serving')} />
      <BarcodeField {...form.bind('barcode')} />
      {!!entry?.barcode && <ProductCredit />}
      {entry && (
        <Text variant="small" tone="soft">
          {t('nutrition.foods.pastStays')}
        </Text>
      )}
      <SaveBar form={form} />
    </>
  );
}
