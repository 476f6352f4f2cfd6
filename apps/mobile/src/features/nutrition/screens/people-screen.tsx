import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { EmptyHint } from '@/components/ui/empty-hint';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useEntrySheet } from '@/features/logs/hooks/use-entry-sheet.hook';
import { useSubjects } from '@/features/subjects/hooks/use-subjects.hook';
import { PersonSheet } from '../components/person-sheet';
import { chosenEaterId } from '../hooks/use-eater.hook';
import { peoplePart } from '../nutrition.section';

function openDayOf(personId: string) {
  chosenEaterId.set(personId);
  router.dismissTo('/nutrition');
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const people = useSubjects('person');
  const sheet = useEntrySheet('nutrition/person');

  return (
    <Screen
      back
      title={peoplePart.title()}
      footer={
        <Button
          icon={Plus}
          label={t('nutrition.people.add')}
          onPress={sheet.add}
        />
      }
    >
      {people?.length === 0 && (
        <EmptyHint icon={peoplePart.icon} hint={t('nutrition.people.empty')} />
      )}
      <RowCard>
        {people?.map(({ id, name, relation }) => (
          <View key={id} className="flex-row items-center pr-1">
            <View className="flex-1">
              <ListRow
                icon={User}
                title={name}
                detail={relation}
                onPress={() => openDayOf(id)}
              />
            </View>
            <View className="mr-1 h-8 w-px bg-hairline" />
            <IconButton
              icon={Pencil}
              tone="soft"
              label={t('nutrition.people.editNamed', { name })}
              onPress={() => sheet.edit(id)}
            />
          </View>
        ))}
      </RowCard>
      <PersonSheet control={sheet} />
    </Screen>
  );
}
