import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../theme';
import Card from '../Card';

interface Props {
  /** The heights of the cards that are coming. */
  heights?: readonly number[];
}

const ROWS = [76, 76, 76, 76];

export default function Skeleton({ heights = ROWS }: Props): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().hairline };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.cards}
    >
      {heights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={[styles.line, styles.short, fill]} />
          <View style={[styles.line, fill]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  line: { width: '70%', height: 16, borderRadius: radius.segment },
  short: { width: '40%' },
});
