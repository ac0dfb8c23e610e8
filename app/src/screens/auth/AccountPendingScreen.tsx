import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/Page';
import { QueryStatus } from '../../components/QueryView';
import TitleBar from '../../components/TitleBar';
import { useSignOut } from '../../hooks/mutations/useSignOut';
import { useMeQuery } from '../../hooks/queries/useMeQuery';

/** Signed in, but with no account on the device: the cache has expired or was lost. */
export default function AccountPendingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMeQuery();
  const signOut = useSignOut();
  return (
    <Page header={<TitleBar title={t('common.appName')} />}>
      <QueryStatus query={query} />
      <Button
        kind="link"
        label={t('account.signOut')}
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Page>
  );
}
