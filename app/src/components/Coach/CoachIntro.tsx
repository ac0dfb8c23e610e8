import { NETS_SENT, RECENT_EXAMS } from '@exam-results/core/constants';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Disc from '../Disc';
import PointList from '../PointList';

/** What a student reads before allowing AI: what Coach does, and all that it sends. */
export default function CoachIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card featured>
        <View style={styles.head}>
          <Disc icon={Sparkles} />
          <AppText variant="title" level={2} style={styles.title}>
            {t('coach.intro.title')}
          </AppText>
        </View>
        <AppText>{t('coach.intro.text')}</AppText>
      </Card>
      <Card>
        <PointList
          title={t('coach.sent.title')}
          points={[
            t('coach.sent.type'),
            t('coach.sent.rates', { exams: RECENT_EXAMS }),
            t('coach.sent.nets', { exams: NETS_SENT }),
          ]}
        />
        <PointList
          title={t('coach.withheld.title')}
          points={[t('coach.withheld.identity'), t('coach.withheld.exams')]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
