import { LOW_RATE } from '@exam-results/core/constants';
import type { RiskReason, StudentAtRisk } from '@exam-results/core/contract';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { space, type Tone } from '../../theme';
import type { Formats } from '../../utils/format';
import { subjectLabel } from '../../utils/subjects';
import Pill from '../Pill';
import RowCard from '../RowCard';
import NetFigure from './NetFigure';

interface Props {
  student: StudentAtRisk;
  onPress: () => void;
}

const LOOKS: Record<RiskReason['code'], { icon: LucideIcon; tone: Tone }> = {
  falling: { icon: TrendingDown, tone: 'caution' },
  net_drop: { icon: ArrowDown, tone: 'bad' },
  missed_exam: { icon: CalendarX, tone: 'info' },
  low_subject: { icon: Target, tone: 'neutral' },
};

function reasonText(
  t: TFunction,
  formats: Formats,
  reason: RiskReason,
): string {
  switch (reason.code) {
    case 'falling':
      return t('teacher.risk.falling', {
        slope: formats.signed(reason.slope),
        nets: reason.nets.map(formats.number).join(' → '),
      });
    case 'net_drop':
      return t('teacher.risk.netDrop', {
        percent: formats.percent(reason.percent),
        nets: [reason.from, reason.to].map(formats.number).join(' → '),
      });
    case 'missed_exam':
      return t('teacher.risk.missedExam', { name: reason.examName });
    case 'low_subject':
      return t('teacher.risk.lowSubject', {
        limit: formats.percent(LOW_RATE),
        subjects: reason.subjects
          .map(
            ({ key, rate }) =>
              `${subjectLabel(key)}\u00a0${formats.percent(rate)}`,
          )
          .join(' · '),
      });
  }
}

export default function RiskRow({ student, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <RowCard
      testID="risk-row"
      title={student.fullName}
      subtitle={`${student.sectionNames.join(', ')} · ${student.examType}`}
      trailing={<NetFigure net={student.lastNet} />}
      onPress={onPress}
    >
      <View style={styles.reasons}>
        {student.reasons.map(reason => (
          <Pill
            key={reason.code}
            {...LOOKS[reason.code]}
            label={reasonText(t, formats, reason)}
          />
        ))}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
