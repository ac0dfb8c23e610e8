import type { Section } from '@exam-results/core/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTextScale } from '../../theme';
import Checkbox from '../Checkbox';

interface Props {
  label: string;
  sections: readonly Section[];
  /** In the order in which they were ticked. */
  value: readonly string[];
  onChange: (sectionIds: string[]) => void;
}

const LEAST_WIDTH = 110;

export default function SectionChoices({
  label,
  sections,
  value,
  onChange,
}: Props): ReactElement {
  const minWidth = LEAST_WIDTH * useTextScale();
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {sections.map(({ id, name }) => {
        const checked = value.includes(id);
        return (
          <View key={id} style={[styles.cell, { minWidth }]}>
            <Checkbox
              label={name}
              checked={checked}
              onPress={() =>
                onChange(
                  checked
                    ? value.filter(other => other !== id)
                    : [...value, id],
                )
              }
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
