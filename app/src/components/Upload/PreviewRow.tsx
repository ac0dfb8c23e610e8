import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useColors, useCramped, useTextScale } from '../../theme';
import AppText from '../AppText';
import type { PreviewLine } from './previewLines';

interface Props {
  line: PreviewLine;
  /** Puts the group's heading above it. */
  opensGroup: boolean;
}

const ROW_NUMBER_WIDTH = 72;

export default memo(function PreviewRow({
  line,
  opensGroup,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cramped = useCramped();
  const minWidth = ROW_NUMBER_WIDTH * useTextScale();
  const { group, groupSize, row, studentNo, note } = line;
  return (
    <>
      {opensGroup && (
        <View style={styles.heading}>
          <AppText variant="rowTitle" level={2}>
            {`${t(`upload.preview.groups.${group}`)} (${groupSize})`}
          </AppText>
          <AppText color="second">{t(`upload.preview.about.${group}`)}</AppText>
        </View>
      )}
      <View
        accessible
        testID={`${group}-row`}
        style={[
          styles.row,
          !cramped && styles.across,
          { borderColor: colors.rule },
        ]}
      >
        <AppText color="second" style={{ minWidth }}>
          {t('upload.preview.row', { row })}
        </AppText>
        <AppText
          color={group === 'rejected' ? 'bad' : 'text'}
          style={!cramped && styles.text}
        >
          {studentNo !== null && (
            <AppText variant="bodyStrong">{studentNo}</AppText>
          )}
          {studentNo !== null && note !== undefined && ' · '}
          {note}
        </AppText>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: space.lg, marginBottom: space.sm },
  row: {
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  across: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
