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
  /** A group of choices, which names itself to screen readers. */
  children: ReactNode;
}

/** Gives choices in a form the label and the note that a Field has. */
export default function Labelled({
  label,
  hint,
  error,
  children,
}: Props): ReactElement {
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.group}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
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
