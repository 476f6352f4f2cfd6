import X from 'lucide-react-native/icons/x';
import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { moveItem } from '@/lib/utils/list.utils';
import { IconButton } from './button';
import { Card } from './card';
import { MoveButtons } from './move-buttons';
import { Text } from './text';

export interface ItemPlace extends ComponentProps<typeof MoveButtons> {
  onRemove: () => void;
}

/** What the card of the item at `index` does to its list. */
export const bindItem = <Item,>(
  items: Item[],
  index: number,
  setItems: (items: Item[]) => void
) => ({
  index,
  count: items.length,
  onChange: (changed: Item) =>
    setItems(items.map((item, at) => (at === index ? changed : item))),
  onMove: (from: number, to: number) => setItems(moveItem(items, from, to)),
  onRemove: () => setItems(items.filter((_, at) => at !== index))
});

/** One item of a list being edited: its name, the buttons that move and remove it, and its fields. */
export function ItemCard({
  onRemove,
  children,
  ...place
}: PropsWithChildren<ItemPlace>) {
  const { t } = useTranslation();
  const { name } = place;

  return (
    <Card className="p-3 pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text
          variant="strong"
          role="heading"
          aria-level={3}
          className="min-w-0 flex-1 py-2"
        >
          {name}
        </Text>
        <MoveButtons {...place} />
        <IconButton
          icon={X}
          tone="soft"
          label={t('common.remove', { name })}
          onPress={onRemove}
        />
      </View>
      {children}
    </Card>
  );
}
