import {
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IdentityCard from '../../components/IdentityCard';
import LanguageSwitch from '../../components/LanguageSwitch';
import Page from '../../components/Page';
import SettingsRow, { SettingsGroup } from '../../components/SettingsRow';
import TitleBar from '../../components/TitleBar';
import { useSignOut } from '../../hooks/mutations/useSignOut';
import { useMe } from '../../hooks/useMe';
import { useRefresh } from '../../hooks/useRefresh';
import type { SharedRoutes } from '../../navigation/routes';
import { showToast, useOffline } from '../../store';
import { space } from '../../theme';
import ConsentSwitch from './ConsentSwitch';
import type { Deletion } from './consequences';
import DeletionDialog from './DeletionDialog';

type Routes = SharedRoutes & { Progress: undefined };

/** A student's Profile tab and, less the student's parts, the staff's account screen. */
export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const pushed = useRoute().name === 'Account';
  const me = useMe();
  const offline = useOffline();
  const refresh = useRefresh();
  const signOut = useSignOut();
  const [asking, setAsking] = useState<Deletion | null>(null);
  const student = me.role === 'student';

  const deletionRow = (deletion: Deletion): ReactElement => (
    <SettingsRow
      destructive
      icon={deletion === 'deleteResults' ? Trash : UserX}
      label={t(`account.${deletion}.title`)}
      hint={offline ? t('common.needsConnection') : undefined}
      disabled={offline}
      onPress={() => setAsking(deletion)}
    />
  );

  function showEmptyProgress(): void {
    setAsking(null);
    showToast(t('account.deleteResults.done'));
    navigation.navigate('Progress');
  }

  return (
    <Page
      refresh={refresh}
      header={
        <TitleBar
          title={t(student ? 'account.profile' : 'account.title')}
          onBack={pushed ? () => navigation.goBack() : undefined}
        />
      }
    >
      <IdentityCard user={me} />
      {student && (
        <SettingsGroup title={t('account.coachGroup')}>
          <ConsentSwitch />
        </SettingsGroup>
      )}
      <SettingsGroup title={t('common.language')}>
        <LanguageSwitch />
      </SettingsGroup>
      <SettingsGroup title={t('account.dataGroup')}>
        <SettingsRow
          icon={ShieldCheck}
          label={t('privacy.link')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {student && deletionRow('deleteResults')}
        {deletionRow('deleteAccount')}
      </SettingsGroup>
      <View style={styles.foot}>
        <Button
          kind="quiet"
          icon={LogOut}
          label={t('account.signOut')}
          busy={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </View>
      {asking && (
        <DeletionDialog
          deletion={asking}
          onDone={asking === 'deleteResults' ? showEmptyProgress : undefined}
          onCancel={() => setAsking(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  foot: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: space.sm },
});
