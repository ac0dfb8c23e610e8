import type { Section, User } from '@exam-results/core/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Pill from '../Pill';
import RowCard from '../RowCard';

interface Props {
  account: User;
  sections: readonly Section[];
  onPress: () => void;
}

export default function AccountRow({
  account,
  sections,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { role, studentNo, sectionIds, active } = account;
  const sectionNames = sectionIds
    .flatMap(id => sections.find(section => section.id === id)?.name ?? [])
    .join(', ');
  return (
    <RowCard
      testID="account-row"
      title={account.fullName}
      subtitle={account.email}
      onPress={onPress}
      badges={
        <>
          <Pill
            tone={role === 'student' ? 'info' : 'good'}
            label={t(`common.roles.${role}`)}
          />
          {studentNo !== null && (
            <Pill label={t('account.studentNo', { number: studentNo })} />
          )}
          {sectionNames !== '' && <Pill label={sectionNames} />}
          {role !== 'admin' && sectionIds.length === 0 && (
            <Pill tone="caution" label={t('account.noSection')} />
          )}
          {!active && (
            <Pill
              icon={Ban}
              tone="bad"
              label={t('admin.accounts.deactivated')}
            />
          )}
        </>
      }
    />
  );
}
