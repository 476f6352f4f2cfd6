import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DeleteButton } from '@/components/ui/delete-button';
import { FieldFrame } from '@/components/ui/field-frame';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useLogbook } from '@/db/use-logbook.hook';
import { useDeleteWithUndo } from '@/features/logs/hooks/use-delete-with-undo.hook';
import type { EntrySheetControl } from '@/features/logs/hooks/use-entry-sheet.hook';
import { SaveBar } from '@/sections/components/save-bar';
import { useDraftForm } from '@/sections/hooks/use-draft-form.hook';
import { forgetRemembered } from '@/sections/remembered';
import { isStandard, nextOrder, unusedName, type TagSet } from '../tag.utils';

interface Props {
  control: EntrySheetControl;
  tagSet: TagSet;
}

/** A new tag starts in the group that the sheet's variant names. */
function TagForm({ control: { target, draftKey, close }, tagSet }: Props) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const tag = tagSet.tags.find(({ id }) => id === target?.id);
  const form = useDraftForm({
    key: draftKey,
    initial: {
      name: tag?.name ?? '',
      groupId: (tag ? tag.groupId : target?.variant) || null
    },
    rules: z.object({
      name: unusedName(tagSet.tags, tag),
      groupId: z.string().nullable()
    }),
    save: fields => write(tx => tx.save('Tag', { ...tag, ...fields })),
    onSaved: close
  });

  return (
    <>
      <TextField
        label={t('common.name')}
        autoFocus={!tag}
        {...form.bind('name')}
        onSubmitEditing={form.submit}
      />
      <FieldFrame label={t('mood.tags.group')}>
        <ChipRow label={t('mood.tags.group')}>
          {[...tagSet.groups, { id: null, name: t('mood.tags.ungrouped') }].map(
            ({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={id === form.values.groupId}
                onPress={() => form.change({ groupId: id })}
              />
            )
          )}
        </ChipRow>
      </FieldFrame>
      <SaveBar form={form} />
    </>
  );
}

function GroupForm({ control: { target, draftKey, close }, tagSet }: Props) {
  const { t } = useTranslation();
  const { write } = useLogbook();
  const group = tagSet.groups.find(({ id }) => id === target?.id);
  const form = useDraftForm({
    key: draftKey,
    initial: { name: group?.name ?? '' },
    rules: z.object({ name: unusedName(tagSet.groups, group) }),
    save: ({ name }) =>
      write(tx =>
        tx.save('TagGroup', { order: nextOrder(tagSet), ...group, name })
      ),
    onSaved: close
  });

  return (
    <>
      <TextField
        label={t('common.name')}
        autoFocus={!group}
        {...form.bind('name')}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} />
    </>
  );
}

const KINDS = {
  Tag: { list: 'tags', Form: TagForm },
  TagGroup: { list: 'groups', Form: GroupForm }
} as const;

/** Not an `EntrySheet`, because a standard tag or group has no record until it is changed. */
export function TagSheet({
  type,
  ...props
}: Props & { type: keyof typeof KINDS }) {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const { target, draftKey, close } = props.control;
  const { list, Form } = KINDS[type];
  const item = props.tagSet[list].find(({ id }) => id === target?.id);
  if (!target || (target.id && !item)) return null;

  function remove(id: string) {
    close();
    forgetRemembered(draftKey);
    deleteWithUndo(tx => tx.remove(type, [id]), t(`mood.tags.deleted.${type}`));
  }

  return (
    <Sheet
      open
      title={t(`mood.tags.${item ? 'edit' : 'add'}.${type}`)}
      onClose={close}
      actions={
        item &&
        !isStandard(item.id) && <DeleteButton onPress={() => remove(item.id)} />
      }
    >
      <Form key={draftKey} {...props} />
    </Sheet>
  );
}
