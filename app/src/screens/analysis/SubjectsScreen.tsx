import type { ReactElement } from 'react';
import NoResults from '../../components/Analysis/NoResults';
import SubjectAverages from '../../components/Analysis/SubjectAverages';
import ExamTypeSwitcher from '../../components/ExamTypeSwitcher';
import UserBar from '../../components/UserBar';
import Page from '../../components/Page';
import QueryView from '../../components/QueryView';
import { useStats } from '../../hooks/queries/useStats';
import { useMe } from '../../hooks/useMe';
import { useRefresh } from '../../hooks/useRefresh';
import { chooseExamType, useExamType } from '../../store';

const SKELETON = [104, 104, 104, 104];

export default function SubjectsScreen(): ReactElement {
  const me = useMe();
  const type = useExamType(me.examTypes);
  const query = useStats(type);
  const refresh = useRefresh(query);
  return (
    <Page header={<UserBar user={me} />} refresh={refresh}>
      <ExamTypeSwitcher
        types={me.examTypes}
        value={type}
        onChange={chooseExamType}
      />
      {type === undefined ? (
        <NoResults />
      ) : (
        <QueryView query={query} skeleton={SKELETON}>
          {stats => <SubjectAverages stats={stats} />}
        </QueryView>
      )}
    </Page>
  );
}
