import type { Me } from '@exam-results/core/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useCramped } from '../../theme';
import { initialsOf } from '../../utils/initials';
import AppText from '../AppText';
import Card from '../Card';
import Disc from '../Disc';

interface Props {
  user: Me;
}

export default function IdentityCard({ user }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const sections = user.sections.map(section => section.name).join(', ');
  const facts =
    user.role === 'student'
      ? [
          sections || t('account.noSection'),
          user.studentNo && t('account.studentNo', { number: user.studentNo }),
        ]
      : [t(`common.roles.${user.role}`), sections];
  return (
    <Card style={styles.card}>
      {!cramped && (
        <View aria-hidden>
          <Disc text={initialsOf(user.fullName)} size={56} />
        </View>
      )}
      <View style={styles.lines}>
        <AppText variant="title">{user.fullName}</AppText>
        <AppText color="second">{facts.filter(Boolean).join(' · ')}</AppText>
        <AppText color="second">{user.email}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  lines: { flex: 1 },
});
