import { View } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import { FieldFrame, type Labelled } from './field-frame';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props<Value> extends Labelled {
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

/** One of a few choices, side by side. */
export function Segments<Value extends string | number>({
  options,
  nameOf,
  value,
  onChange,
  ...frame
}: Props<Value>) {
  return (
    <FieldFrame {...frame}>
      <View
        role="radiogroup"
        aria-label={frame.label}
        className="flex-row flex-wrap rounded-md border border-hairline bg-ground p-0.5"
      >
        {options.map(option => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={classes(
              'min-h-11 min-w-12 grow items-center justify-center rounded-[9px] border px-2',
              option === value
                ? 'border-outline bg-surface'
                : 'border-transparent'
            )}
          >
            <Text
              variant="label"
              tone={option === value ? 'ink' : 'soft'}
              className={classes(option === value && 'font-semibold')}
            >
              {nameOf(option)}
            </Text>
          </Tappable>
        ))}
      </View>
    </FieldFrame>
  );
}
