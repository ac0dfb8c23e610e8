import { WORKBOOK_LIMITS } from '@exam-results/core/constants';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Notice from '../../components/Notice';
import { usePickWorkbook } from '../../hooks/mutations/usePickWorkbook';
import { errorText } from '../../i18n/errorText';
import { ApiError } from '../../services/api';
import { space } from '../../theme';
import { useDraft } from './useDraft';

interface Props {
  onChosen: () => void;
  disabled?: boolean;
}

/** The draft's file, and the button that picks it or another. */
export default function FileChooser({
  onChosen,
  disabled,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { file, chooseFile } = useDraft();
  const { mutate, isPending, error } = usePickWorkbook();

  function pick(): void {
    mutate(undefined, {
      onSuccess(chosen) {
        if (chosen === null) return;
        chooseFile(chosen);
        onChosen();
      },
    });
  }

  return (
    <Card featured style={styles.card}>
      <View style={styles.line}>
        <Disc icon={FileSpreadsheet} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">
            {file?.name ?? t('upload.file.kind')}
          </AppText>
          {file === null && (
            <AppText color="second">
              {t('upload.file.limits', {
                megabytes: WORKBOOK_LIMITS.bytes / 2 ** 20,
                rows: WORKBOOK_LIMITS.rows,
              })}
            </AppText>
          )}
        </View>
      </View>
      {error && (
        <Notice
          tone="bad"
          text={
            error instanceof ApiError
              ? errorText(t, error)
              : t('upload.file.unreadable')
          }
        />
      )}
      <Button
        kind={file ? 'quiet' : 'main'}
        icon={FileUp}
        label={t(file ? 'upload.file.pickAnother' : 'upload.file.pick')}
        busy={isPending}
        disabled={disabled}
        onPress={pick}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
