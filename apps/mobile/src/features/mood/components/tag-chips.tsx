import { Chip, ChipRow } from '@/components/ui/chip';
import { ErrorLine, FieldFrame, type Bound } from '@/components/ui/field-frame';
import { shelvesOf, type TagSet } from '../tag.utils';

/** Tags to choose from, by group. Ids that it does not offer stay in the value. */
export function TagChips({
  tagSet,
  value,
  onChange,
  error
}: Bound<string[]> & { tagSet: TagSet }) {
  const toggle = (id: string) =>
    onChange(
      value.includes(id) ? value.filter(other => other !== id) : [...value, id]
    );

  return (
    <>
      {shelvesOf(tagSet)
        .filter(({ tags }) => tags.length > 0)
        .map(group => (
          <FieldFrame key={group.id} label={group.name}>
            <ChipRow label={group.name}>
              {group.tags.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  selected={value.includes(id)}
                  onPress={() => toggle(id)}
                />
              ))}
            </ChipRow>
          </FieldFrame>
        ))}
      <ErrorLine error={error} />
    </>
  );
}
