import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View, type TextInputProps } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';
import { usePalette } from '@/theme/use-palette.hook';
import { fieldBox, FieldFrame, type Bound, type Labelled } from './field-frame';
import { Icon } from './icon';
import { SheetAwareInput } from './sheet-frame';
import { Text } from './text';

type Props = Bound<string> &
  Labelled &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    unit?: string;
    icon?: LucideIcon;
    /** For dense rows: the field is marked, and its row words the error. */
    hideError?: boolean;
  };

export function TextField({
  label,
  hideLabel,
  className,
  error,
  hideError,
  onChange,
  onBlur,
  unit,
  icon,
  ...input
}: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame
      {...{ label, hideLabel, className }}
      error={hideError ? undefined : error}
    >
      <View
        className={classes(
          fieldBox(error),
          focused && !error && 'border-ember'
        )}
      >
        {icon && <Icon as={icon} tone="soft" size={18} />}
        <SheetAwareInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={unit}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={palette.soft}
          cursorColor={palette.ember}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // 16 px, or Safari zooms in; and no line height, which iOS draws off centre.
          className={classes(
            'min-w-0 flex-1 px-0 py-3 font-normal text-[16px] text-ink web:outline-none web:placeholder-shown:text-soft',
            input.multiline && 'min-h-20'
          )}
          {...input}
        />
        {!!unit && (
          <Text variant="small" tone="soft" aria-hidden>
            {unit}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

export function NumberField({ whole, ...props }: Props & { whole?: boolean }) {
  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      // The number pad of iOS has no key that closes it, unless one is named.
      enterKeyHint="done"
      selectTextOnFocus
      autoComplete="off"
      {...props}
    />
  );
}

export function SearchField(props: Props) {
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={props.label}
      inputMode="search"
      autoCorrect={false}
      {...props}
    />
  );
}
