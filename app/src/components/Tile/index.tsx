import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useCramped, type ColorName } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Disc from '../Disc';

interface Props {
  icon: LucideIcon;
  fill: Extract<ColorName, 'goodFill' | 'badFill' | 'greyFill' | 'ink'>;
  value: string;
  label: string;
}

/** A summary figure. Tiles stand in a TileRow. */
export default function Tile({
  icon,
  fill,
  value,
  label,
}: Props): ReactElement {
  const cramped = useCramped();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, cramped ? styles.lying : styles.standing]}
    >
      <Disc icon={icon} size={32} ground={fill} color="onFill" />
      <View style={cramped ? styles.lying : styles.figure}>
        <AppText variant="subheading">{value}</AppText>
        <AppText variant="caption" color="second" align="center">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.tiles, !useCramped() && styles.across]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.md },
  across: { flexDirection: 'row' },
  tile: { borderRadius: radius.row, padding: space.md },
  standing: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  lying: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  figure: { alignItems: 'center' },
});
