import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '@/components/ui/card';
import { NumberField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import { useCloseScreen } from '@/lib/platform/use-close-screen.hook';
import { Gone } from '@/sections/components/gone';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { EditorScreen } from '../components/editor-screen';
import { intervalRules, timerRules, timerValues } from '../editor-rules';
import { useEdited } from '../hooks/use-edited.hook';
import { showTotal } from '../run-plan';

const ROWS = [
  ['workSec', 'restSec'],
  ['prepSec', 'rounds']
] as const;

export function TimerEditorScreen() {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const { id, record, isGone } = useEdited('IntervalTimer');
  const form = useDraftForm({
    key: `routines/timers/draft/${id}`,
    initial: timerValues(record ?? null),
    rules: timerRules,
    save: fields =>
      write(tx => tx.save('IntervalTimer', { id: record?.id, ...fields })),
    onSaved: useCloseScreen()
  });
  if (isGone) return <Gone />;
  if (record === undefined) return null;
  const intervals = intervalRules.safeParse(form.values).data;

  return (
    <EditorScreen type="IntervalTimer" id={record?.id} form={form}>
      <Group
        title={t('routines.timers.intervals')}
        aside={intervals && showTotal(intervals)}
      >
        {ROWS.map(names => (
          <View key={names[0]} className="flex-row gap-3 pt-1">
            {names.map(name => (
              <NumberField
                key={name}
                whole
                className="flex-1"
                label={t(`routines.timers.${name}`)}
                unit={name === 'rounds' ? undefined : t('routines.units.time')}
                {...form.bind(name)}
              />
            ))}
          </View>
        ))}
      </Group>
    </EditorScreen>
  );
}
