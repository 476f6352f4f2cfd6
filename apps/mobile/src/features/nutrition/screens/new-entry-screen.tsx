import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ToggleField } from '@/components/ui/toggle-row';
import { AiNotice } from '@/features/ai/components/ai-notice';
import { useStored } from '@/lib/storage/stored-value';
import { EntryPage } from '../components/entry-page';
import { BarcodeField } from '../components/food-fields';
import { ProductCredit, SavedFoodCredit } from '../components/product-credit';
import { prefillFromFood } from '../food-prefill';
import { foodWithBarcode, type Food } from '../food.utils';
import { useEater, type Eater } from '../hooks/use-eater.hook';
import { useFoods } from '../hooks/use-foods.hook';
import {
  prefillEntry,
  prefillOf,
  useNewEntry
} from '../hooks/use-new-entry.hook';

function NewEntry({ eater, foods }: { eater: Eater; foods: Food[] }) {
  const { t } = useTranslation();
  const prefill = useStored(prefillOf(eater.id));
  const { barcode, credit } = prefill;
  const sameCode = foodWithBarcode(foods, barcode ?? '');
  const form = useNewEntry(eater.id, prefill, sameCode);

  // First if nothing was found, since it may have been misread; otherwise last.
  const barcodeField = !!barcode && <BarcodeField {...form.bind('barcode')} />;
  const scanResult = !!barcode && (
    <>
      {!prefill.per100 && (
        <Card className="border-caution py-3">
          <Text role="alert" aria-live="polite" className="font-medium">
            {t('nutrition.scan.notFound')}
          </Text>
        </Card>
      )}
      {sameCode && (
        <Button
          look="outlined"
          label={t('nutrition.entry.useSaved', { name: sameCode.name })}
          onPress={() =>
            prefillEntry(eater.id, {
              ...prefillFromFood(sameCode),
              source: 'barcode'
            })
          }
        />
      )}
      {!prefill.per100 && barcodeField}
      {credit && <ProductCredit credit={credit} />}
    </>
  );

  return (
    <EntryPage
      title={t('nutrition.entry.new')}
      eater={eater}
      form={form}
      lead={prefill.source === 'ai' ? <AiNotice /> : scanResult}
    >
      {prefill.per100 && barcodeField}
      {prefill.foodId ? (
        <SavedFoodCredit foodId={prefill.foodId} />
      ) : (
        <ToggleField
          label={t(`nutrition.entry.${sameCode ? 'replace' : 'keep'}`)}
          {...form.bind('keep')}
        />
      )}
    </EntryPage>
  );
}

export function NewEntryScreen() {
  const eater = useEater();
  const foods = useFoods();
  return eater && foods ? (
    <NewEntry key={eater.id} eater={eater} foods={foods} />
  ) : null;
}
