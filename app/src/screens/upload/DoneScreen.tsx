import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { UploadRoutes } from '../../navigation/staffRoutes';
import StepBar from './StepBar';

type Props = NativeStackScreenProps<UploadRoutes, 'UploadDone'>;

export default function DoneScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const { studentCount, version, examName } = route.params;
  const outcome = t('upload.done.received', { count: studentCount });
  useAnnouncement(outcome);
  return (
    <Page header={<StepBar step="done" />}>
      <EmptyState
        icon={CircleCheck}
        tone="good"
        title={outcome}
        text={`${examName} · ${t('upload.version', { version })}\n${t('upload.done.text')}`}
      >
        <Button
          label={t('upload.done.close')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Page>
  );
}
