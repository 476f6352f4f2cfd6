import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { usePalette } from './use-palette.hook';

/** Gives the colour classes their values. A modal needs its own, being outside the page's root. */
export function PaletteScope(props: Omit<ViewProps, 'style'>) {
  const colours = Object.entries(usePalette()).map(
    ([name, value]) => [`--${name}`, value] as const
  );
  return <View {...props} style={vars(Object.fromEntries(colours))} />;
}
