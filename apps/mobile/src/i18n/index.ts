import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...english } } },
  initAsync: false,
  showSupportNotice: false,
  // React shows text as text, so escaping would put entities on screen.
  interpolation: { escapeValue: false }
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18next;
