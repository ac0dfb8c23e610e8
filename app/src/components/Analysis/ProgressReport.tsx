import type { Stats } from '@exam-results/core/contract';
import { memo, type ReactElement } from 'react';
import NetGraph from '../NetGraph';
import ChangeCard from './ChangeCard';
import ExamList from './ExamList';
import LatestNetCard from './LatestNetCard';
import NoResults from './NoResults';

interface Props {
  stats: Stats;
  forStaff: boolean;
  onOpen: (examId: string) => void;
}

/** One exam type's Progress. Memoised, so that a refresh that changes nothing draws nothing. */
export default memo(function ProgressReport({
  stats,
  forStaff,
  onOpen,
}: Props): ReactElement {
  if (stats.nets.length === 0) return <NoResults forStaff={forStaff} />;
  return (
    <>
      <LatestNetCard stats={stats} forStaff={forStaff} />
      <NetGraph stats={stats} onOpen={onOpen} />
      <ChangeCard stats={stats} />
      <ExamList nets={stats.nets} onOpen={onOpen} />
    </>
  );
});
