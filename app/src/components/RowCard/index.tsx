import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radius,
  shadow,
  space,
  spread,
  useColors,
  useTextScale,
} from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Pills under the title. */
  badges?: ReactNode;
  /** Usually a Disc. */
  leading?: ReactNode;
  /** A figure or a pill at the far end; it drops below the title when there is no room. */
  trailing?: ReactNode;
  /** Under the row: pills, or a button if the row itself has no `onPress`. */
  children?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says in place of a pressable row's text. */
  label?: string;
  testID?: string;
}

const LEAST_TITLE_WIDTH = 110;

export default function RowCard({
  title,
  subtitle,
  badges,
  leading,
  trailing,
  children,
  onPress,
  label,
  testID,
}: Props): ReactElement {
  const colors = useColors();
  const flexBasis = LEAST_TITLE_WIDTH * useTextScale();
  const style = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.cardEdge },
  ];
  const content = (
    <>
      <View style={styles.row}>
        {leading}
        <View style={styles.middle}>
          <View style={[styles.titles, { flexBasis }]}>
            <AppText variant="rowTitle">{title}</AppText>
            {subtitle ? <AppText color="second">{subtitle}</AppText> : null}
            {badges ? <View style={styles.badges}>{badges}</View> : null}
          </View>
          {trailing}
        </View>
        {onPress && <ChevronRight size={18} color={colors.second} />}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      aria-label={label}
      testID={testID}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    boxShadow: shadow.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  middle: { ...spread, flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xs,
  },
});
