import type { Preview } from '@exam-results/core/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Checkbox from '../Checkbox';
import Notice from '../Notice';

interface Props {
  replaces: NonNullable<Preview['replaces']>;
  lossAccepted: boolean;
  onAcceptLoss: (accepted: boolean) => void;
  onRename: () => void;
}

/** Whose upload this one would replace, and the tick that is needed if students would lose the exam. */
export default function Replacement({
  replaces,
  lossAccepted,
  onAcceptLoss,
  onRename,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const count = replaces.losingCount;
  return (
    <Card testID="replacement" title={t('upload.replaces.title')}>
      <AppText color="second">
        {t('upload.replaces.text', {
          name: replaces.uploaderName ?? t('upload.deletedUser'),
          time: formats.instant(replaces.uploadedAt),
        })}
      </AppText>
      {count > 0 && (
        <>
          <Notice tone="caution" text={t('upload.replaces.loss', { count })} />
          <Button
            kind="quiet"
            label={t('upload.replaces.rename')}
            onPress={onRename}
          />
          <Checkbox
            label={t('upload.replaces.accept', { count })}
            checked={lossAccepted}
            onPress={() => onAcceptLoss(!lossAccepted)}
          />
        </>
      )}
    </Card>
  );
}
