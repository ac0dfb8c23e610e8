import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, shadow, space, useColors } from '../../theme';
import AppText from '../AppText';
import Gradient from '../Gradient';

interface Props extends ViewProps {
  /** The cream-to-peach ground, for the one thing on a screen that matters most. */
  featured?: boolean;
  title?: string;
}

/** Its children stand 8 apart. */
export default function Card({
  featured = false,
  title,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      {...rest}
      style={[
        styles.card,
        { backgroundColor: featured ? colors.featuredTo : colors.card },
        style,
      ]}
    >
      {featured && (
        <View style={styles.ground}>
          <Gradient kind="featured" />
        </View>
      )}
      {title !== undefined && (
        <AppText variant="rowTitle" level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.sm,
    boxShadow: shadow.card,
  },
  ground: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
