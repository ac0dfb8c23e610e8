import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import type { UploadRoutes } from '../../navigation/staffRoutes';
import PreviewReview from './PreviewReview';
import StepBar from './StepBar';
import { useDraft } from './useDraft';

type Props = NativeStackScreenProps<UploadRoutes, 'UploadPreview'>;

export default function PreviewScreen({ navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const { previewed } = useDraft();
  return (
    <Page scroll={previewed === null} header={<StepBar step="preview" />}>
      {previewed ? (
        // A fresh preview starts at the top, with its loss not accepted.
        <PreviewReview key={previewed.preview.id} {...previewed} />
      ) : (
        // A browser's forward button can return here after the draft has ended.
        <EmptyState title={t('upload.preview.none')}>
          <Button
            label={t('upload.file.title')}
            onPress={() => navigation.popToTop()}
          />
        </EmptyState>
      )}
    </Page>
  );
}
