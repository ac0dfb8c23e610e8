import { useLanguage } from '../i18n';
import { FORMATS, type Formats } from '../utils/format';

/** Numbers and dates as the app's language writes them. */
export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}
