import type { ReactElement, ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { space } from '../../theme';
import { useScrollProps, type Refresh } from '../Page/useScrollProps';

interface Props<T> {
  /** Undefined until they have loaded. */
  items: readonly T[] | undefined;
  keyOf: (item: T) => string;
  /** `previous` tells a row that it opens a group. */
  renderRow: (item: T, previous: T | undefined) => ReactElement;
  /** Scrolls with the rows. Its children stand 12 apart. */
  header?: ReactNode;
  footer?: ReactElement | null;
  /** Shown when there are no items. */
  empty?: ReactElement;
  refresh?: Refresh;
  onEndReached?: () => void;
  /** For rows that bring their own rules, in place of cards 12 apart. */
  dense?: boolean;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/**
 * A browser reports a scroll once more just after it ends. If a tap has hidden the screen by then,
 * the offset reads 0, and the list would come back with no rows where it really stands.
 */
function scrollerOf({
  onScroll,
  ...props
}: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onScroll={event => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}

/** A virtualised list, as the child of `<Page scroll={false}>`. */
export default function RowList<T>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  refresh,
  onEndReached,
  dense = false,
}: Props<T>): ReactElement {
  return (
    <FlatList
      {...useScrollProps(refresh)}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRow(item, items?.[index - 1])}
      ItemSeparatorComponent={dense ? undefined : Gap}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.foot}>{footer}</View>}
      ListEmptyComponent={items && empty}
      onEndReached={onEndReached}
      renderScrollComponent={scrollerOf}
      windowSize={9}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.md },
  header: { gap: space.md, marginBottom: space.md },
  foot: { marginTop: space.md },
});
