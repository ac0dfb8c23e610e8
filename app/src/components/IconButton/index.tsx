import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../theme';
import Touchable from '../Touchable';

interface Props {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  onPress: () => void;
}

export default function IconButton({
  icon: Icon,
  label,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.square}>
      <Icon size={26} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
