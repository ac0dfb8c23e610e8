import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog';
import { warnBeforeClosing } from '../../services/device/closeWarning';

interface Props {
  /** Whether leaving would lose anything. */
  active: boolean;
  /** What would be lost. */
  text: string;
}

/** Asks before its screen is left by any way back: the button, a swipe, Android's or the browser's. */
export default function LeaveGuard({
  active,
  text,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setHeld(data.action));
  useEffect(() => (active ? warnBeforeClosing() : undefined), [active]);
  if (held === null || !active) return null;
  return (
    <Dialog
      destructive
      icon={TriangleAlert}
      title={t('upload.leave.title')}
      cancelLabel={t('upload.leave.stay')}
      confirmLabel={t('upload.leave.confirm')}
      onCancel={() => setHeld(null)}
      onConfirm={() => {
        setHeld(null);
        navigation.dispatch(held);
      }}
    >
      {text}
    </Dialog>
  );
}
