import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { buzz } from '@/lib/platform/haptics';
import { useScreenText } from '@/sections/hooks/use-screen-text.hook';
import { BarcodeField } from '../components/food-fields';
import { Viewfinder } from '../components/viewfinder';
import { barcodeInput } from '../food-input';
import { prefillFromScan } from '../food-prefill';
import { useEater } from '../hooks/use-eater.hook';
import { openFoodEntry } from '../hooks/use-new-entry.hook';
import { lookUpProduct } from '../product-lookup';

function Scan({ subjectId }: { subjectId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [typed, setTyped] = useScreenText('nutrition/barcode');
  const [error, setError] = useState<string>();
  const [waiting, setWaiting] = useState(false);
  // The camera reports a code on every frame, sooner than a render can stop it.
  const isBusy = useRef(false);

  async function lookUp(text: string) {
    if (isBusy.current) return;
    const code = barcodeInput.safeParse(text);
    setTyped(text);
    setError(code.error?.issues[0]?.message);
    if (!code.success) return;

    isBusy.current = true;
    setWaiting(true);
    buzz('tick');
    const prefill = prefillFromScan(code.data, await lookUpProduct(code.data));
    if (navigation.isFocused())
      return openFoodEntry(subjectId, prefill, 'replace');
    isBusy.current = false;
    setWaiting(false);
  }

  return (
    <Screen
      back
      title={t('nutrition.scan.title')}
      footer={
        <>
          <BarcodeField
            value={typed}
            onChange={setTyped}
            error={error}
            onSubmitEditing={() => void lookUp(typed)}
          />
          <View className="flex-row gap-2">
            <Button
              look="outlined"
              label={t('nutrition.entry.manually')}
              className="flex-1 px-2"
              onPress={() =>
                openFoodEntry(subjectId, { source: 'manual' }, 'replace')
              }
            />
            <Button
              look={typed ? 'filled' : 'outlined'}
              label={t(`nutrition.scan.${waiting ? 'lookingUp' : 'lookUp'}`)}
              disabled={waiting}
              className="flex-1 px-2"
              onPress={() => void lookUp(typed)}
            />
          </View>
        </>
      }
    >
      {isFocused && <Viewfinder onScan={code => void lookUp(code)} />}
    </Screen>
  );
}

export function ScanScreen() {
  const eater = useEater();
  return eater ? <Scan key={eater.id} subjectId={eater.id} /> : null;
}
