import {
  EXAMS,
  sheetHeaders,
  type ExamType,
} from '@exam-results/core/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Pill from '../Pill';

const COLUMNS_PER_SUBJECT = 3;

/** A workbook's headers: the student number, then a line for each subject. */
export default function ExpectedHeaders({
  type,
}: {
  type: ExamType;
}): ReactElement {
  const [studentNo = '', ...counts] = sheetHeaders(EXAMS[type]);
  const subjects = EXAMS[type].subjects.map((_, index) =>
    counts.slice(
      index * COLUMNS_PER_SUBJECT,
      (index + 1) * COLUMNS_PER_SUBJECT,
    ),
  );
  return (
    <View testID="expected-headers" style={styles.lines}>
      {[[studentNo], ...subjects].map(headers => (
        <View key={headers[0]} accessible style={styles.line}>
          {headers.map(header => (
            <Pill key={header} label={header} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
