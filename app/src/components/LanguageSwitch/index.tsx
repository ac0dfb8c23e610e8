import { LANGUAGES } from '@exam-results/core/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLanguage } from '../../i18n';
import Segments from '../Segments';

/** Each language is named in its own words. */
export default function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      outlined
      label={t('common.language')}
      options={LANGUAGES.map(lng => ({
        value: lng,
        label: t('common.languageName', { lng }),
      }))}
      value={useLanguage()}
      onChange={language => void chooseLanguage(language)}
    />
  );
}
