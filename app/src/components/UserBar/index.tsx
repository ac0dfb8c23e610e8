import type { Me } from '@exam-results/core/contract';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../theme';
import { initialsOf } from '../../utils/initials';
import AppText from '../AppText';
import Disc from '../Disc';
import IconButton from '../IconButton';

interface Props {
  user: Pick<Me, 'fullName' | 'role' | 'sections'>;
  /** Shows the account button, for the roles that have no Profile tab. */
  onOpenAccount?: () => void;
}

/** The header of a role's tabs: who is signed in, with a student's sections or a staff member's role. */
export default function UserBar({ user, onOpenAccount }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const sections = user.role === 'student' ? user.sections : [];
  return (
    <View style={styles.header}>
      <View
        style={[
          styles.chip,
          { backgroundColor: colors.card, borderColor: colors.hairline },
        ]}
      >
        <View aria-hidden>
          <Disc text={initialsOf(user.fullName)} size={30} />
        </View>
        <View style={styles.lines}>
          <AppText variant="bodyStrong" level={1} numberOfLines={1}>
            {user.fullName}
          </AppText>
          <AppText variant="caption" color="second" numberOfLines={1}>
            {sections.map(section => section.name).join(', ') ||
              t(`common.roles.${user.role}`)}
          </AppText>
        </View>
      </View>
      {onOpenAccount && (
        <IconButton
          icon={CircleUserRound}
          label={t('account.title')}
          onPress={onOpenAccount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  lines: { flexShrink: 1 },
});
