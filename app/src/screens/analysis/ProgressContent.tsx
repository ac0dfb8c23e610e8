import type { ExamType } from '@exam-results/core/constants';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import NoResults from '../../components/Analysis/NoResults';
import ProgressReport from '../../components/Analysis/ProgressReport';
import ExamTypeSwitcher from '../../components/ExamTypeSwitcher';
import QueryView from '../../components/QueryView';
import { useStats, useStatsAhead } from '../../hooks/queries/useStats';
import type { SharedRoutes } from '../../navigation/routes';

interface Props {
  types: readonly ExamType[];
  type: ExamType | undefined;
  onChooseType: (type: ExamType) => void;
  /** Someone else's Progress, as staff see it. */
  studentId?: string;
}

const SKELETON = [130, 270, 130];

/** Progress below the header, for the student and for staff. */
export default function ProgressContent({
  types,
  type,
  onChooseType,
  studentId,
}: Props): ReactElement {
  const navigation = useNavigation<NavigationProp<SharedRoutes>>();
  const query = useStats(type, studentId);
  useStatsAhead(types, studentId);
  const openExam = useCallback(
    (examId: string) => {
      if (type)
        navigation.navigate('ExamDetail', {
          examId,
          examType: type,
          studentId,
        });
    },
    [navigation, type, studentId],
  );
  const forStaff = studentId !== undefined;
  if (type === undefined) return <NoResults forStaff={forStaff} />;
  return (
    <>
      <ExamTypeSwitcher types={types} value={type} onChange={onChooseType} />
      <QueryView query={query} skeleton={SKELETON}>
        {stats => (
          <ProgressReport
            key={type}
            stats={stats}
            forStaff={forStaff}
            onOpen={openExam}
          />
        )}
      </QueryView>
    </>
  );
}
