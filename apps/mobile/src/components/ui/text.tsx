import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps } from 'react';
import { Text as PlainText } from 'react-native';
import { classes } from '@/lib/utils/classes.utils';

const lettering = cva('', {
  variants: {
    variant: {
      readout: 'font-semibold text-7xl sm:text-9xl',
      hero: 'font-bold text-2xl',
      heading: 'font-semibold text-xl',
      title: 'font-semibold text-lg',
      body: 'font-normal text-base',
      strong: 'font-semibold text-base',
      small: 'font-normal text-sm',
      label: 'font-medium text-sm',
      caption: 'font-medium text-xs',
      overline: 'font-medium text-xs uppercase tracking-wider'
    },
    tone: {
      ink: 'text-ink',
      soft: 'text-soft',
      snow: 'text-snow',
      ember: 'text-ember',
      good: 'text-good',
      caution: 'text-caution',
      alarm: 'text-alarm',
      calm: 'text-calm'
    }
  },
  defaultVariants: { variant: 'body', tone: 'ink' }
});

export type Tone = NonNullable<VariantProps<typeof lettering>['tone']>;

type Props = ComponentProps<typeof PlainText> &
  VariantProps<typeof lettering> & {
    /** Figures of equal width, for numbers that change in place. */
    tabular?: boolean;
  };

export function Text({ variant, tone, tabular, className, ...props }: Props) {
  return (
    <PlainText
      maxFontSizeMultiplier={
        variant === 'readout' ? 1 : variant === 'hero' ? 1.5 : 2
      }
      style={tabular ? { fontVariant: ['tabular-nums'] } : undefined}
      className={classes(lettering({ variant, tone }), className)}
      {...props}
    />
  );
}
