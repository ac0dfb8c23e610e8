import type { ReactElement } from 'react';
import UserBar from '../../components/UserBar';
import Page from '../../components/Page';
import { QueryStatus } from '../../components/QueryView';
import { useMeQuery } from '../../hooks/queries/useMeQuery';
import { useStats } from '../../hooks/queries/useStats';
import { useMe } from '../../hooks/useMe';
import { useRefresh } from '../../hooks/useRefresh';
import { chooseExamType, useExamType } from '../../store';
import ProgressContent from './ProgressContent';

export default function ProgressScreen(): ReactElement {
  const me = useMe();
  const account = useMeQuery();
  const type = useExamType(me.examTypes);
  const refresh = useRefresh(useStats(type));
  return (
    <Page header={<UserBar user={me} />} refresh={refresh}>
      {/* With no results, only the account can bring news of the first. */}
      {type === undefined && <QueryStatus query={account} />}
      <ProgressContent
        types={me.examTypes}
        type={type}
        onChooseType={chooseExamType}
      />
    </Page>
  );
}
