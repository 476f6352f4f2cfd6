import { ItemCard, type ItemPlace } from '@/components/ui/item-card';
import type { ItemDraft } from '../schedule-input';
import { EffortFields } from './effort-fields';

interface Props extends ItemPlace {
  draft: ItemDraft;
  errorOf: (field: string) => string | undefined;
  onChange: (draft: ItemDraft) => void;
}

/** One exercise of a schedule, with its targets. */
export function ScheduleItemCard({
  draft,
  errorOf,
  onChange,
  ...place
}: Props) {
  return (
    <ItemCard {...place}>
      <EffortFields
        owner={place.name}
        unit={draft.unit}
        fields={
          draft.target.seconds === null
            ? ['sets', 'reps', 'weight']
            : ['sets', 'seconds']
        }
        bind={field => ({
          value: draft[field],
          error: errorOf(field),
          onChange: text => onChange({ ...draft, [field]: text })
        })}
      />
    </ItemCard>
  );
}
