import { createContext, use } from 'react';
import { PALETTES } from './palette';

export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export const useScheme = () => use(SchemeContext);
export const usePalette = () => PALETTES[useScheme()];
