import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, RowCard } from '@/components/ui/card';
import { DeleteButton } from '@/components/ui/delete-button';
import type { Bound } from '@/components/ui/field-frame';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { Toggle } from '@/components/ui/toggle';
import { useDeleteWithUndo } from '@/features/logs/hooks/use-delete-with-undo.hook';
import { SaveBar } from '@/sections/components/save-bar';
import { closeRun, routinePlayer, timerPlayer } from '../players';

const KINDS = {
  Routine: { texts: 'routines', player: routinePlayer },
  IntervalTimer: { texts: 'routines.timers', player: timerPlayer }
} as const;

interface Props extends PropsWithChildren {
  type: keyof typeof KINDS;
  /** Undefined for a new record. */
  id: string | undefined;
  form: Parameters<typeof SaveBar>[0]['form'] & {
    bind: ((name: 'name') => Bound<string>) &
      ((name: 'sound' | 'voice') => Bound<boolean>);
  };
}

/** What both editors have around their own fields: the name, the cues, Delete and Save. */
export function EditorScreen({ type, id, form, children }: Props) {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const { texts, player } = KINDS[type];

  function remove(doomedId: string) {
    deleteWithUndo(tx => tx.remove(type, [doomedId]), t(`${texts}.deleted`));
    form.discard();
    if (player.clock.run.get()?.plan.id === doomedId) closeRun(player);
  }

  return (
    <Screen
      back
      title={t(id ? `${texts}.edit` : `${texts}.add`)}
      actions={id ? <DeleteButton onPress={() => remove(id)} /> : null}
      footer={<SaveBar pinned form={form} />}
    >
      <TextField label={t('common.name')} {...form.bind('name')} />
      {children}
      <Group title={t('routines.cues.title')}>
        <RowCard>
          {(['sound', 'voice'] as const).map(cue => (
            <ListRow
              key={cue}
              title={t(`routines.cues.${cue}`)}
              detail={t(`routines.cues.${cue}Hint`)}
              control={
                <Toggle label={t(`routines.cues.${cue}`)} {...form.bind(cue)} />
              }
            />
          ))}
        </RowCard>
      </Group>
    </Screen>
  );
}
