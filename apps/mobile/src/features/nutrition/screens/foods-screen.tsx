import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import { EntrySheet } from '@/features/logs/components/entry-sheet';
import { useDeleteWithUndo } from '@/features/logs/hooks/use-delete-with-undo.hook';
import { useEntrySheet } from '@/features/logs/hooks/use-entry-sheet.hook';
import { useScreenText } from '@/sections/hooks/use-screen-text.hook';
import { FoodList } from '../components/food-list';
import { SavedFoodForm } from '../components/saved-food-form';

export function FoodsScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useScreenText('nutrition/food-search');
  const sheet = useEntrySheet('nutrition/food');
  const deleteWithUndo = useDeleteWithUndo();

  return (
    <Screen
      back
      scroll={false}
      title={t('nutrition.foods.title')}
      toolbar={
        <SearchField
          label={t('nutrition.foods.search')}
          value={query}
          onChange={setQuery}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('nutrition.foods.add')}
          onPress={sheet.add}
        />
      }
    >
      <FoodList query={query} onPick={({ id }) => sheet.edit(id)} />
      <EntrySheet
        control={sheet}
        type="Food"
        title={entry => t(`nutrition.foods.${entry ? 'edit' : 'new'}`)}
        onDelete={({ id }) =>
          deleteWithUndo(
            tx => tx.remove('Food', [id]),
            t('nutrition.foods.deleted')
          )
        }
      >
        {form => <SavedFoodForm {...form} name={query} />}
      </EntrySheet>
    </Screen>
  );
}
