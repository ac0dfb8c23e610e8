import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme';
import AppText from '../AppText';

interface Props {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  /** For the control's `aria-describedby`. */
  noteId?: string;
  /** An input or a group of choices, which names itself to screen readers. */
  children: ReactNode;
}

/** A control in a form, between its label and its note. */
export default function Labelled({
  label,
  hint,
  error,
  noteId,
  children,
}: Props): ReactElement {
  const note = error || hint;
  useAnnouncement(error);
  return (
    <View style={styles.group}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          id={noteId}
          role={error ? 'alert' : undefined}
          color={error ? 'bad' : 'second'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
