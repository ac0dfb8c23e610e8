import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState';

export default function NoResults({
  forStaff = false,
}: {
  forStaff?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t(forStaff ? 'analysis.emptyForStaff' : 'analysis.empty')}
    />
  );
}
