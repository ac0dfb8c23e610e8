import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import SettingsRow from '../../components/SettingsRow';
import { useSetConsent } from '../../hooks/mutations/useSetConsent';
import { useMe } from '../../hooks/useMe';
import { errorText } from '../../i18n/errorText';
import { useOffline } from '../../store';

/** The "Allow AI" switch. It moves only once the server has agreed. */
export default function ConsentSwitch(): ReactElement {
  const { t } = useTranslation();
  const { aiConsent } = useMe();
  const offline = useOffline();
  const consent = useSetConsent();
  const flip = (): void => {
    if (!consent.isPending) consent.mutate(!aiConsent);
  };
  const meaning = t(aiConsent ? 'account.consent.on' : 'account.consent.off');
  const failed = consent.isError && consent.variables !== aiConsent;
  return (
    <>
      <SettingsRow
        icon={Sparkles}
        label={t('account.consent.label')}
        hint={offline ? t('common.needsConnection') : meaning}
        checked={aiConsent}
        disabled={offline}
        onPress={flip}
      />
      {failed && (
        <Notice
          tone="bad"
          text={errorText(t, consent.error)}
          onRetry={offline ? undefined : flip}
        />
      )}
    </>
  );
}
