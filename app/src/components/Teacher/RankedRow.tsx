import type { RankedStudent } from '@exam-results/core/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { TONES, type ColorName } from '../../theme';
import Disc from '../Disc';
import RowCard from '../RowCard';
import StatusBadge from '../StatusBadge';
import NetFigure from './NetFigure';

interface Props {
  student: RankedStudent;
  onPress: () => void;
}

const MEDALS: readonly ColorName[] = ['gold', 'silver', 'bronze'];

function rankColors(rank: number | null): {
  ground: ColorName;
  color: ColorName;
} {
  if (rank === null) return TONES.neutral;
  const medal = MEDALS[rank - 1];
  return medal ? { ground: medal, color: 'onAccent' } : TONES.info;
}

export default function RankedRow({ student, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { fullName, rank, lastNet, lastDate, olderThanLatest, status } =
    student;
  const dated =
    olderThanLatest && lastDate
      ? t('teacher.students.olderNet', { day: formats.dayAndMonth(lastDate) })
      : undefined;
  const note = lastNet === null ? t('teacher.students.noResult') : dated;
  const spoken =
    lastNet === null
      ? fullName
      : t('teacher.students.spoken', {
          rank,
          name: fullName,
          net: formats.number(lastNet),
          status: t(`common.status.${status}`),
        });
  return (
    <RowCard
      testID="ranked-row"
      title={fullName}
      subtitle={note}
      label={note ? `${spoken}. ${note}` : spoken}
      leading={
        <Disc text={String(rank ?? '–')} size={32} {...rankColors(rank)} />
      }
      badges={lastNet !== null && <StatusBadge status={status} />}
      trailing={<NetFigure net={lastNet} />}
      onPress={onPress}
    />
  );
}
