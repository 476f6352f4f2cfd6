import { dayOf, startOf } from '@logbook/core/days';
import { setHours } from 'date-fns/setHours';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyHint } from '@/components/ui/empty-hint';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import type { Db } from '@/db/connection.types';
import type { Row } from '@/db/schema/records.schema';
import {
  EntrySheet,
  type EntryForm
} from '@/features/logs/components/entry-sheet';
import { LogList } from '@/features/logs/components/log-list';
import { useEntrySheet } from '@/features/logs/hooks/use-entry-sheet.hook';
import { usePagedRead } from '@/features/logs/hooks/use-paged-read.hook';
import { useByline } from '@/features/sharing/hooks/use-sharing.hook';
import { showDay, showTime } from '@/lib/format/date.format';
import { dotted } from '@/lib/utils/list.utils';
import type { Part } from '@/sections/section.types';
import { useEater, useEaters, type Eater } from '../hooks/use-eater.hook';
import { useViewedDay } from '../hooks/use-viewed-day.hook';
import { EaterChips } from './eater-chips';

type IntakeType = 'DrinkLog' | 'SupplementLog';
type Entry<Type extends IntakeType> = Row<Type> & {
  id: string;
  at: string;
  authorId: string | null;
};

export interface IntakeForm<Type extends IntakeType> extends EntryForm<Type> {
  subjectId: string;
  /** The latest entries, for one-tap repeats. */
  latest: Row<Type>[];
  /** When a new entry took place: now (null), or noon of an earlier day in view. */
  at: string | null;
}

interface Props<Type extends IntakeType> {
  part: Part;
  type: Type;
  texts: 'nutrition.drinks' | 'nutrition.supplements';
  list: (
    db: Db,
    subjectId: string,
    limit: number
  ) => PromiseLike<Entry<Type>[]>;
  describe: (entry: Row<Type>) => { title: string; detail: string };
  totalOf?: (entries: Row<Type>[]) => string;
  Form: ComponentType<IntakeForm<Type>>;
}

const noonOf = (day: string) => setHours(startOf(day), 12).toISOString();

function EatersLog<Type extends IntakeType>({
  part,
  type,
  texts,
  list,
  describe,
  totalOf,
  Form,
  eater,
  eaters
}: Props<Type> & { eater: Eater; eaters: Eater[] }) {
  const { t } = useTranslation();
  const { day, today } = useViewedDay();
  const sheet = useEntrySheet(`nutrition/${part.key}/${eater.id}`);
  const page = usePagedRead(
    { key: [type, eater.id], topics: [type] },
    (db, limit) => list(db, eater.id, limit)
  );
  const bylineOf = useByline(eater.id);
  const { items } = page;
  // Each earlier day has a draft of its own, so that none brings its date to another.
  const add = () => sheet.add(day < today ? day : '');
  const hasCompany = eaters.length > 1;

  return (
    <Screen
      back
      scroll={false}
      title={part.title()}
      subtitle={hasCompany ? eater.name : undefined}
      toolbar={hasCompany && <EaterChips eaters={eaters} chosen={eater} />}
      footer={<Button icon={Plus} label={t(`${texts}.add`)} onPress={add} />}
    >
      <LogList
        page={page}
        empty={<EmptyHint icon={part.icon} hint={t(`${texts}.empty`)} />}
        headingOf={entry => showDay(dayOf(entry.at), today)}
        totalOf={totalOf}
        renderRow={entry => (
          <ListRow
            title={describe(entry).title}
            detail={dotted(describe(entry).detail, bylineOf(entry))}
            value={showTime(entry.at)}
            onPress={() => sheet.edit(entry.id)}
          />
        )}
      />
      {items && (
        <EntrySheet
          control={sheet}
          type={type}
          title={entry =>
            dotted(
              t(`${texts}.${entry ? 'edit' : 'add'}`),
              hasCompany && eater.name
            )
          }
        >
          {(form, earlierDay) => (
            <Form
              {...form}
              subjectId={eater.id}
              latest={items}
              at={earlierDay ? noonOf(earlierDay) : null}
            />
          )}
        </EntrySheet>
      )}
    </Screen>
  );
}

/** The chosen person's drinks or supplements: a list by day, and a sheet to add to it. */
export function IntakeLog<Type extends IntakeType>(props: Props<Type>) {
  const eaters = useEaters();
  const eater = useEater();
  if (!eaters || !eater) return null;
  return <EatersLog key={eater.id} {...props} eater={eater} eaters={eaters} />;
}
