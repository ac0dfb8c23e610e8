import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Card from '../Card';

/** A card of fields, 16 apart. */
export default function FormCard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <Card style={styles.fields}>{children}</Card>;
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
