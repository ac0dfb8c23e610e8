import type { Stats } from '@exam-results/core/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { space, spread, useCramped } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import RowCard from '../RowCard';
import { changeColor } from './changeColor';

interface Props {
  nets: Stats['nets'];
  onOpen: (examId: string) => void;
}

const SHOWN_AT_FIRST = 8;

/** The graph as a list, newest first. */
export default function ExamList({ nets, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const cramped = useCramped();
  const [all, setAll] = useState(false);
  const shown = nets.slice(all ? 0 : -SHOWN_AT_FIRST).reverse();
  return (
    <View testID="exam-list" style={styles.list}>
      <AppText variant="title" level={2}>
        {t('analysis.list.title')}
      </AppText>
      {shown.map(({ examId, examName, date, net, change }) => (
        <RowCard
          key={examId}
          title={examName}
          subtitle={formats.day(date)}
          onPress={() => onOpen(examId)}
          trailing={
            <View style={cramped && styles.inLine}>
              <AppText variant="button" align="right">
                {t('analysis.nets', { net: formats.number(net) })}
              </AppText>
              {change !== null && (
                <AppText
                  variant="captionStrong"
                  align="right"
                  color={changeColor(change)}
                >
                  {formats.signed(change)}
                </AppText>
              )}
            </View>
          }
        />
      ))}
      {shown.length < nets.length && (
        <Button
          kind="quiet"
          label={t('analysis.list.showAll', { exams: nets.length })}
          onPress={() => setAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inLine: { ...spread, flexShrink: 1 },
  list: { gap: space.md, marginTop: space.md },
});
