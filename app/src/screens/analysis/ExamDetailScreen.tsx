import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ResultReport from '../../components/Analysis/ResultReport';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { QueryStatus } from '../../components/QueryView';
import TitleBar from '../../components/TitleBar';
import { useStats } from '../../hooks/queries/useStats';
import { useRefresh } from '../../hooks/useRefresh';
import type { SharedRoutes } from '../../navigation/routes';

type Props = NativeStackScreenProps<SharedRoutes, 'ExamDetail'>;

const SKELETON = [104, 96, 96, 96, 96];

/** Reads the graph's own snapshot, so an exam that has left the snapshot was removed. */
export default function ExamDetailScreen({
  navigation,
  route,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { examId, examType, studentId } = route.params;
  const query = useStats(examType, studentId);
  const refresh = useRefresh(query);
  const result = query.data?.results?.find(each => each.examId === examId);
  const goBack = (): void => navigation.goBack();
  return (
    <Page
      refresh={refresh}
      header={
        <TitleBar
          title={result?.examName ?? t('analysis.exam')}
          onBack={goBack}
        />
      }
    >
      <QueryStatus query={query} skeleton={SKELETON} />
      {result && <ResultReport result={result} />}
      {query.data && !result && (
        <EmptyState
          icon={FileX}
          title={t('analysis.detail.removed')}
          text={t('analysis.detail.removedWhy')}
        >
          <Button
            label={t('analysis.detail.backToProgress')}
            onPress={goBack}
          />
        </EmptyState>
      )}
    </Page>
  );
}
