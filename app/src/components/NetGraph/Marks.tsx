import type { Stats } from '@exam-results/core/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { radius, space, useColors } from '../../theme';
import AppText from '../AppText';
import type { Frame, Layout } from './geometry';

interface Props {
  layout: Layout<Stats['nets'][number]>;
  frame: Frame;
  firstRecent: number;
  withYears: boolean;
  onOpen: (examId: string) => void;
}

const LABEL_OFFSET = 9;

/** What lies over the plot: the recent nets, the dates, and a full-height touch target per exam. */
export default function Marks({
  layout,
  frame,
  firstRecent,
  withYears,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const colors = useColors();
  return (
    <>
      {layout.points.map(
        ({ exam, x, y, left, right, labelBelow, showsDate }, index) => {
          const net = formats.number(exam.net);
          const centred = [
            styles.label,
            { left: x - frame.dateLabelWidth / 2, width: frame.dateLabelWidth },
          ];
          return (
            <Fragment key={exam.examId}>
              {index >= firstRecent && (
                <AppText
                  aria-hidden
                  variant="captionStrong"
                  align="center"
                  style={[
                    centred,
                    {
                      top: labelBelow ? y + LABEL_OFFSET : y - frame.labelRoom,
                    },
                  ]}
                >
                  {net}
                </AppText>
              )}
              {showsDate && (
                <AppText
                  aria-hidden
                  variant="caption"
                  color="second"
                  align="center"
                  style={[centred, { top: frame.height + space.xs }]}
                >
                  {formats.shortDay(exam.date)}
                  {withYears && `\n${exam.date.slice(0, 4)}`}
                </AppText>
              )}
              <Pressable
                role="button"
                aria-label={t('analysis.graph.point', {
                  name: exam.examName,
                  day: formats.day(exam.date),
                  net,
                })}
                onPress={() => onOpen(exam.examId)}
                style={({ pressed }) => [
                  styles.target,
                  { left, width: right - left },
                  pressed && { backgroundColor: colors.rule },
                ]}
              />
            </Fragment>
          );
        },
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.control,
  },
});
