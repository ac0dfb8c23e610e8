import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/errorText';
import { useOffline } from '../../store';
import Button from '../Button';
import EmptyState from '../EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
  retrying?: boolean;
}

/** In place of content that could not be loaded. */
export default function FailureState({
  error,
  onRetry,
  retrying,
}: Props): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  return (
    <EmptyState
      icon={offline ? WifiOff : CircleAlert}
      tone={offline ? 'caution' : 'bad'}
      title={t('common.notLoaded')}
      text={errorText(t, error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} busy={retrying} />
    </EmptyState>
  );
}
