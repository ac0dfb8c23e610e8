import { createContext, useContext } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, useColors } from '../../theme';

export interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The height that floats over the foot of a page: the tab bar's, inside a tab navigator. */
export const FootClearance = createContext(0);

type ScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'refreshControl'
  | 'keyboardShouldPersistTaps'
  | 'tabIndex'
>;

/**
 * The gutter, the readable width, room for the tab bar and pull to refresh, to spread on a
 * FlatList or SectionList inside `<Page scroll={false}>`. Rows bring their own spacing.
 */
export function useScrollProps(refresh?: Refresh): ScrollProps {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const clearance = useContext(FootClearance);
  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that holds no control.
    tabIndex: 0,
    contentContainerStyle: {
      ...column,
      flexGrow: 1,
      paddingHorizontal: space.lg,
      paddingTop: space.md,
      paddingBottom: bottom + clearance + space.xl,
    },
    refreshControl: refresh && (
      <RefreshControl
        {...refresh}
        tintColor={colors.link}
        colors={[colors.onAccent]}
        progressBackgroundColor={colors.accent}
      />
    ),
  };
}
