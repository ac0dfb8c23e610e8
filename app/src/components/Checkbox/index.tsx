import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface Props {
  label: string;
  checked: boolean;
  onPress: () => void;
}

export default function Checkbox({
  label,
  checked,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: colors.hairline },
      ]}
    >
      <View
        style={[
          styles.mark,
          { borderColor: checked ? colors.action : colors.outline },
          checked && { backgroundColor: colors.action },
        ]}
      >
        {checked && <Check size={14} strokeWidth={3} color={colors.onAction} />}
      </View>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  mark: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderRadius: radius.segment,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flex: 1 },
});
