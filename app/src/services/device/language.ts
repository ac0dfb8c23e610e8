import { LANGUAGES, type Language } from '@exam-results/core/constants';
import { findBestLanguageTag } from 'react-native-localize';

/** The first of our languages in the device's or browser's list; with neither, that of the exams. */
export function deviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'tr';
}
