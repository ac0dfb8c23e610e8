import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import {
  column,
  radius,
  shadow,
  space,
  useColors,
  useCramped,
} from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface Props {
  tabs: readonly { name: string; label: string; icon: LucideIcon }[];
  current: string | undefined;
  onSelect: (name: string) => void;
}

const BAR_HEIGHT = 70;
const DISC_SIZE = 62;
/** How much of a page's foot the bar covers, above the safe area. */
export const TAB_BAR_CLEARANCE = BAR_HEIGHT + space.lg;

/** Steps aside for the keyboard. With very large text the labels are left to screen readers. */
export default function TabBar({
  tabs,
  current,
  onSelect,
}: Props): ReactElement | null {
  const colors = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  const cramped = useCramped();
  if (useKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      style={[styles.dock, { bottom: Math.max(bottom, space.lg), left, right }]}
    >
      <View style={styles.column}>
        <View
          role="tablist"
          style={[
            styles.bar,
            { backgroundColor: colors.card, borderColor: colors.cardEdge },
          ]}
        >
          {tabs.map(({ name, label, icon: Icon }) => (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={name === current}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              {name === current ? (
                <View
                  style={[
                    styles.disc,
                    {
                      backgroundColor: colors.action,
                      borderColor: colors.page,
                    },
                  ]}
                >
                  <Icon size={24} color={colors.onAction} />
                </View>
              ) : (
                <>
                  <Icon size={24} color={colors.text} />
                  {!cramped && (
                    <AppText variant="captionStrong" numberOfLines={1}>
                      {label}
                    </AppText>
                  )}
                </>
              )}
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', pointerEvents: 'box-none' },
  column: { ...column, paddingHorizontal: space.lg },
  bar: {
    flexDirection: 'row',
    height: BAR_HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius.bar,
    borderWidth: 1,
    boxShadow: shadow.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.round,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadow.card,
  },
});
