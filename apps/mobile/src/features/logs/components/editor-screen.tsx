import type { RecordType } from '@logbook/core/records';
import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/ui/delete-button';
import type { Bound } from '@/components/ui/field-frame';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { SaveBar } from '@/sections/components/save-bar';
import { useDeleteWithUndo } from '../hooks/use-delete-with-undo.hook';

interface Props extends PropsWithChildren {
  type: RecordType;
  /** Undefined for a new record. */
  id: string | undefined;
  title: string;
  /** What the snackbar says beside Undo. */
  deletedMessage: string;
  onDelete?: () => void;
  form: ComponentProps<typeof SaveBar>['form'] & {
    bind: (name: 'name') => Bound<string>;
  };
}

/** The screen around a named record's own fields: its name, Delete and a pinned Save. */
export function EditorScreen({
  type,
  id,
  title,
  deletedMessage,
  onDelete,
  form,
  children
}: Props) {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();

  function remove(doomedId: string) {
    deleteWithUndo(tx => tx.remove(type, [doomedId]), deletedMessage);
    form.discard();
    onDelete?.();
  }

  return (
    <Screen
      back
      title={title}
      actions={id ? <DeleteButton onPress={() => remove(id)} /> : null}
      footer={<SaveBar pinned form={form} />}
    >
      <TextField label={t('common.name')} {...form.bind('name')} />
      {children}
    </Screen>
  );
}
