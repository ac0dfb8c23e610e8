import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { QueryStatus } from '../../components/QueryView';
import TitleBar from '../../components/TitleBar';
import { useStats } from '../../hooks/queries/useStats';
import { useStudent } from '../../hooks/queries/useStudent';
import { useRefresh } from '../../hooks/useRefresh';
import type { SharedRoutes } from '../../navigation/routes';
import { isRefusal } from '../../services/queryClient';
import { availableType } from '../../store';
import ProgressContent from './ProgressContent';

type Props = NativeStackScreenProps<SharedRoutes, 'StudentProgress'>;

/** A student's Progress, read-only, for their teacher or an administrator. */
export default function StudentProgressScreen({
  navigation,
  route,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { studentId, examType } = route.params;
  const student = useStudent(studentId);
  const [chosen, setChosen] = useState(examType);
  const type = availableType(student.data?.examTypes ?? [], chosen);
  const refresh = useRefresh(student, useStats(type, studentId));
  return (
    <Page
      refresh={refresh}
      header={
        <TitleBar
          title={student.data?.fullName ?? t('analysis.progress')}
          subtitle={student.data?.sections
            .map(section => section.name)
            .join(', ')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {student.data && (
        <ProgressContent
          types={student.data.examTypes}
          type={type}
          onChooseType={setChosen}
          studentId={studentId}
        />
      )}
      {!student.data &&
        (isRefusal(student.error) ? (
          <EmptyState
            icon={UserX}
            title={t('analysis.studentGone')}
            text={t('analysis.studentGoneWhy')}
          />
        ) : (
          <QueryStatus query={student} />
        ))}
    </Page>
  );
}
