import { showMeasure } from '@/lib/format/number.format';
import { usePreferences } from '@/lib/storage/preferences.store';
import { sumOf } from '@/lib/utils/list.utils';
import { DrinkForm } from '../components/drink-form';
import { IntakeLog } from '../components/intake-log';
import { listDrinks } from '../intake.repository';
import { drinksPart } from '../nutrition.section';

export function DrinksScreen() {
  const { volumeUnit } = usePreferences();
  return (
    <IntakeLog
      part={drinksPart}
      type="DrinkLog"
      texts="nutrition.drinks"
      list={listDrinks}
      describe={({ kind, ml }) => ({
        title: kind,
        detail: showMeasure(ml, volumeUnit)
      })}
      totalOf={drinks =>
        showMeasure(
          sumOf(drinks, ({ ml }) => ml),
          volumeUnit,
          1
        )
      }
      Form={DrinkForm}
    />
  );
}
