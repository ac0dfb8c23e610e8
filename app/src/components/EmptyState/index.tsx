import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, space, type Tone } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Disc from '../Disc';
import ExamSheet from '../Drawings/ExamSheet';

interface Props {
  title: string;
  /** What to do next. */
  text?: string;
  /** In place of the drawing of an exam sheet. */
  icon?: LucideIcon;
  tone?: Tone;
  /** A button. */
  children?: ReactNode;
}

export default function EmptyState({
  title,
  text,
  icon,
  tone = 'neutral',
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        {icon ? (
          <Disc icon={icon} size={88} {...TONES[tone]} />
        ) : (
          <ExamSheet height={160} />
        )}
      </View>
      <AppText variant="title" level={2} align="center">
        {title}
      </AppText>
      {text ? (
        <AppText color="second" align="center">
          {text}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  picture: { alignItems: 'center', marginBottom: space.xs },
});
