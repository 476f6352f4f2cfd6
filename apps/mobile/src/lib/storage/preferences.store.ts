import { preferencesSchema, type Preferences } from '@logbook/core/settings';
import { storedValue, useStored } from './stored-value';

export const storedPreferences = storedValue(
  'preferences',
  preferencesSchema.catch(() => preferencesSchema.parse({}))
);

export const usePreferences = () => useStored(storedPreferences);

export const changePreferences = (change: Partial<Preferences>) =>
  storedPreferences.set({ ...storedPreferences.get(), ...change });
