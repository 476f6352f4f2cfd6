import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import { Text } from './text';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={classes(
        'rounded-lg border border-hairline bg-surface p-4',
        className
      )}
      {...props}
    />
  );
}

/** One row's share of a card, for long lists that cannot wrap their rows in one view. */
export function CardSlice({
  first,
  last,
  children
}: PropsWithChildren<{ first: boolean; last: boolean }>) {
  return (
    <View
      className={classes(
        'overflow-hidden border-x border-b border-hairline bg-surface',
        first && 'rounded-t-lg border-t',
        last && 'rounded-b-lg'
      )}
    >
      {children}
    </View>
  );
}

/** A card of rows, with a hairline between them. */
export function RowCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSlice first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

interface GroupProps extends PropsWithChildren {
  title: string;
  /** At the end of the heading's line: a total, or a small action. */
  aside?: ReactNode;
}

/** A small uppercase heading over its content. */
export function Group({ title, aside, children }: GroupProps) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text variant="overline" tone="soft" role="heading" aria-level={2}>
          {title}
        </Text>
        {typeof aside === 'string' ? (
          <Text variant="caption" tone="soft" className="shrink text-right">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {children}
    </View>
  );
}
