import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../store';
import Notice from '../Notice';

/** While offline, says why the actions near it are disabled. */
export default function OfflineReason({
  text,
}: {
  text?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return <Notice tone="caution" text={text ?? t('common.needsConnection')} />;
}
