import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import { useMe } from '../../hooks/useMe';

export default function NoStudents(): ReactElement {
  const { t } = useTranslation();
  const cause = useMe().sections.length === 0 ? 'noSections' : 'noStudents';
  return (
    <EmptyState
      icon={Users}
      title={t(`teacher.${cause}.title`)}
      text={t(`teacher.${cause}.text`)}
    />
  );
}
