import type { Status } from '@exam-results/core/constants';
import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import Pill from '../Pill';

interface Props {
  status: Status;
  raised?: boolean;
}

/** Falling is amber, not red: it is a nudge, not an error. */
const LOOKS: Record<Status, { icon: LucideIcon; tone: Tone }> = {
  rising: { icon: TrendingUp, tone: 'good' },
  stable: { icon: MoveRight, tone: 'info' },
  falling: { icon: TrendingDown, tone: 'caution' },
  insufficient: { icon: Hourglass, tone: 'neutral' },
};

export default function StatusBadge({ status, raised }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      {...LOOKS[status]}
      label={t(`common.status.${status}`)}
      raised={raised}
    />
  );
}
