import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { AiNotice } from '@/features/ai/components/ai-notice';
import { useStored } from '@/lib/storage/stored-value';
import { EntryPage } from '../components/entry-page';
import { BarcodeField } from '../components/food-fields';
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
  const keepLabel = t(`nutrition.entry.${sameCode ? 'replace' : 'keep'}`);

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
      <BarcodeField {...form.bind('barcode')} />
      {credit && (
        <Tappable
          role="link"
          className="-my-2 min-h-11 justify-center"
          onPress={() => void openURL(credit.url)}
        >
          <Text variant="small" tone="soft" className="underline">
            {credit.text}
          </Text>
        </Tappable>
      )}
    </>
  );

  return (
    <EntryPage
      title={t('nutrition.entry.new')}
      eater={eater}
      form={form}
      lead={prefill.source === 'ai' ? <AiNotice /> : scanResult}
    >
      {!prefill.foodId && (
        <View className="flex-row items-center">
          <Text className="flex-1 font-medium" aria-hidden>
            {keepLabel}
          </Text>
          <Toggle label={keepLabel} {...form.bind('keep')} />
        </View>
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
