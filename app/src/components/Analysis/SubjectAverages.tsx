import { EXAMS, LOW_RATE } from '@exam-results/core/constants';
import type { Stats } from '@exam-results/core/contract';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { space, spread, useCramped } from '../../theme';
import { subjectLabel } from '../../utils/subjects';
import AppText from '../AppText';
import Bar from '../Bar';
import Card from '../Card';
import Pill from '../Pill';
import NoResults from './NoResults';

interface AverageProps {
  subject: Stats['subjects'][number];
  recentCount: number;
}

function AverageCard({ subject, recentCount }: AverageProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const cramped = useCramped();
  const { key, rate, netsToGain, examCount, weakest, low } = subject;
  return (
    <Card accessible featured={weakest} testID={`average-${key}`}>
      <View style={cramped ? spread : styles.head}>
        <View style={styles.name}>
          <AppText variant="rowTitle">{subjectLabel(key)}</AppText>
          {weakest && (
            <Pill
              raised
              tone="caution"
              icon={Target}
              label={t('analysis.averages.priority')}
            />
          )}
        </View>
        <AppText variant="subheading">{formats.percent(rate)}</AppText>
      </View>
      <Bar
        whole={100}
        track={weakest ? 'card' : 'quiet'}
        parts={[{ size: rate, color: weakest ? 'caution' : 'rateBar' }]}
      />
      <View style={spread}>
        <AppText variant="caption" color="second">
          {netsToGain > 0
            ? t('analysis.averages.toGain', { net: formats.number(netsToGain) })
            : t('analysis.averages.full')}
        </AppText>
        {low && (
          <AppText variant="captionStrong" color="caution">
            {t('analysis.averages.low', { rate: formats.percent(LOW_RATE) })}
          </AppText>
        )}
      </View>
      {examCount < recentCount && (
        <AppText variant="caption" color="second">
          {t('analysis.averages.takenIn', { count: examCount })}
        </AppText>
      )}
    </Card>
  );
}

/** The subjects' recent averages in the server's order, which is weakest first. */
export default function SubjectAverages({
  stats,
}: {
  stats: Stats;
}): ReactElement {
  const { t } = useTranslation();
  const { examType, subjects, subjectRates, recentCount } = stats;
  if (subjects.length === 0) return <NoResults />;
  const notTaken = EXAMS[examType].subjects.filter(
    ({ key }) => !(key in subjectRates),
  );
  return (
    <>
      <AppText color="second">
        {t('analysis.averages.basis', { count: recentCount })}
      </AppText>
      {subjects.map(subject => (
        <AverageCard
          key={subject.key}
          subject={subject}
          recentCount={recentCount}
        />
      ))}
      {notTaken.length > 0 && (
        <AppText variant="caption" color="second">
          {t('analysis.averages.notTaken', {
            subjects: notTaken.map(({ label }) => label).join(', '),
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { ...spread, flexWrap: 'nowrap', alignItems: 'flex-start' },
  name: {
    ...spread,
    columnGap: space.sm,
    alignSelf: 'center',
    flexShrink: 1,
    justifyContent: 'flex-start',
  },
});
