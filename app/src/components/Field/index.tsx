import { useId, type ReactElement, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { radius, space, typography, useColors } from '../../theme';
import Labelled from '../Labelled';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  ref?: Ref<TextInput>;
}

const { fontFamily, fontSize, lineHeight } = typography.reading;

export default function Field({
  label,
  hint,
  error,
  style,
  ...input
}: FieldProps): ReactElement {
  const colors = useColors();
  const noteId = useId();
  const note = error || hint;
  return (
    <Labelled label={label} hint={hint} error={error} noteId={noteId}>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        {...{
          'aria-invalid': Boolean(error),
          'aria-describedby': note ? noteId : undefined,
        }}
        placeholderTextColor={colors.second}
        maxFontSizeMultiplier={2}
        {...input}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.field,
            borderBottomColor: error ? colors.bad : colors.action,
          },
          style,
        ]}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize,
    // Without it a browser clips the dot of İ; with it iOS sets the text off centre.
    ...Platform.select({ web: { lineHeight } }),
    minHeight: 48,
    padding: space.md,
    borderRadius: radius.control,
    borderBottomWidth: 2,
  },
});
