import type { Result } from '@exam-results/core/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { spread } from '../../theme';
import { subjectLabel } from '../../utils/subjects';
import AppText from '../AppText';
import Bar from '../Bar';
import Card from '../Card';
import Pill from '../Pill';

interface Props {
  subject: Result['subjects'][number];
  divisor: number;
}

export default function SubjectResultCard({
  subject,
  divisor,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { key, correct, wrong, blank, questionCount, taken } = subject;
  const net = formats.number(subject.net);
  // Thirds do not end at two decimals.
  const equals = (wrong * 100) % divisor === 0 ? '=' : '≈';
  return (
    <Card accessible testID={`subject-${key}`}>
      <View style={spread}>
        <AppText variant="rowTitle" color={taken ? 'text' : 'second'}>
          {subjectLabel(key)}
        </AppText>
        {taken ? (
          <AppText variant="bodyStrong">
            {t('analysis.detail.netAndRate', {
              net,
              rate: formats.percent(subject.rate),
            })}
          </AppText>
        ) : (
          <Pill label={t('analysis.detail.notTaken')} />
        )}
      </View>
      {taken && (
        <Bar
          whole={questionCount}
          track="blankBar"
          parts={[
            { size: correct, color: 'correctBar' },
            { size: wrong, color: 'wrongBar' },
          ]}
        />
      )}
      <View style={spread}>
        <AppText variant="caption" color="second">
          {t('analysis.detail.counts', { correct, wrong, blank })}
        </AppText>
        {taken && (
          <AppText
            variant="bodyStrong"
            color="second"
          >{`${correct} − ${wrong} ÷ ${divisor} ${equals} ${net}`}</AppText>
        )}
      </View>
    </Card>
  );
}
