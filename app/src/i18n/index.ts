import { LANGUAGES, type Language } from '@exam-results/core/constants';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import en from '../locales/en';
import tr from '../locales/tr';
import { deviceLanguage } from '../services/device/language';
import { storage } from '../services/device/storage';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_KEY = 'language';

/** A key is its area's file name and its path there: `t('common.retry')`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: deviceLanguage(),
  fallbackLng: 'tr',
  initAsync: false,
  // Text is drawn as text, never as markup; a typed name must not be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'tr';
}

/** The choice belongs to the device, and outlasts signing out. */
export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await storage.setItem(LANGUAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const saved = await storage.getItem(LANGUAGE_KEY);
  const language = LANGUAGES.find(known => known === saved);
  if (language) await i18n.changeLanguage(language);
}
