import { STABLE_SLOPE } from '@exam-results/core/constants';
import type { Stats } from '@exam-results/core/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { spread } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import StatusBadge from '../StatusBadge';
import BigNet from './BigNet';
import { changeColor } from './changeColor';

interface Props {
  stats: Stats;
  /** Leaves out the encouragement, which is addressed to the student. */
  forStaff: boolean;
}

/** Where the student stands, and why the badge says what it says. */
export default function LatestNetCard({
  stats,
  forStaff,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { nets, maxNet, status, slope, recentCount } = stats;
  const last = nets[nets.length - 1];
  if (last === undefined) return null;
  const recent = nets.slice(-recentCount).map(exam => formats.number(exam.net));
  return (
    <Card featured testID="latest-net">
      <View style={spread}>
        <AppText variant="caption" color="second">
          {t('analysis.latest.caption', {
            day: formats.dayAndMonth(last.date),
          })}
        </AppText>
        <StatusBadge status={status} raised />
      </View>
      <View style={spread}>
        <BigNet net={last.net} maxNet={maxNet} />
        {last.change !== null && (
          <AppText
            variant="button"
            color={changeColor(last.change)}
            accessibilityHint={t('analysis.latest.changeHint')}
          >
            {t('analysis.nets', { net: formats.signed(last.change) })}
          </AppText>
        )}
      </View>
      <AppText>
        {slope === null
          ? t('analysis.latest.insufficient')
          : t('analysis.latest.reason', {
              nets: recent.join(' → '),
              slope: formats.signed(slope),
            })}
      </AppText>
      {status === 'stable' && (
        <AppText variant="caption" color="second">
          {t('analysis.latest.stable', { limit: STABLE_SLOPE })}
        </AppText>
      )}
      {status === 'falling' && !forStaff && (
        <AppText color="second">{t('analysis.latest.falling')}</AppText>
      )}
    </Card>
  );
}
