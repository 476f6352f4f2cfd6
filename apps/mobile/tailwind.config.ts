import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { PALETTES } from './src/theme/palette';

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  // Each weight is a font file of its own.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map(name => [name, `var(--${name})`])
      )
    },
    fontFamily: {
      normal: 'InstrumentSans400',
      medium: 'InstrumentSans500',
      semibold: 'InstrumentSans600',
      bold: 'InstrumentSans700'
    },
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['13px', '18px'],
      base: ['15px', '21px'],
      lg: ['19px', '25px'],
      xl: ['24px', '30px'],
      '2xl': ['28px', '34px'],
      '7xl': ['72px', '80px'],
      '9xl': ['136px', '150px']
    },
    borderRadius: {
      none: '0',
      sm: '8px',
      md: '12px',
      lg: '16px',
      xl: '20px',
      full: '9999px'
    }
  }
} satisfies Config;
