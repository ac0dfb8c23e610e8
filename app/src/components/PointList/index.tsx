import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../theme';
import AppText from '../AppText';

interface Props {
  title: string;
  color?: ColorName;
  points: readonly string[];
}

/** A small heading over bulleted lines. */
export default function PointList({
  title,
  color,
  points,
}: Props): ReactElement {
  return (
    <View style={styles.list}>
      <AppText variant="bodyStrong" level={2} color={color}>
        {title}
      </AppText>
      <View role="list" aria-label={title} style={styles.list}>
        {points.map(point => (
          <View key={point} role="listitem" style={styles.point}>
            <AppText aria-hidden color="second">
              •
            </AppText>
            <AppText color="second" style={styles.text}>
              {point}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  point: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
