import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';

export const FONT_FILES = {
  InstrumentSans400: InstrumentSans_400Regular,
  InstrumentSans500: InstrumentSans_500Medium,
  InstrumentSans600: InstrumentSans_600SemiBold,
  InstrumentSans700: InstrumentSans_700Bold
};
