import Baby from 'lucide-react-native/icons/baby';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { EmptyHint } from '@/components/ui/empty-hint';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useEntrySheet } from '@/features/logs/hooks/use-entry-sheet.hook';
import { showDate } from '@/lib/format/date.format';
import { useToday } from '@/lib/time/use-now.hook';
import { BabySheet } from '../components/baby-sheet';
import { useBabies } from '../hooks/use-baby-log.hook';

export function BabiesScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { babies } = useBabies();
  const sheet = useEntrySheet('baby/baby');

  return (
    <Screen
      back
      title={t('baby.babies')}
      footer={<Button icon={Plus} label={t('baby.add')} onPress={sheet.add} />}
    >
      {babies?.length === 0 && (
        <EmptyHint icon={Baby} hint={t('baby.noBabies')} />
      )}
      <RowCard>
        {babies?.map(({ id, name, birthDate }) => (
          <ListRow
            key={id}
            icon={Baby}
            title={name}
            detail={
              birthDate && t('baby.born', { date: showDate(birthDate, today) })
            }
            onPress={() => sheet.edit(id)}
          />
        ))}
      </RowCard>
      <BabySheet control={sheet} />
    </Screen>
  );
}
