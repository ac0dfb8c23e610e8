import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useOffline } from '../../store';
import { useColors, useIsDark } from '../../theme';
import OfflineStrip from '../OfflineStrip';
import Toast from '../Toast';

interface Props {
  children: ReactNode;
}

/**
 * Around every screen: the status bar, room for the keyboard, toasts, and the offline strip, which
 * pushes the screen down and takes over its top inset.
 */
export default function AppFrame({ children }: Props): ReactElement {
  const colors = useColors();
  const dark = useIsDark();
  const offline = useOffline();
  const insets = useSafeAreaInsets();
  const remaining = useMemo(
    () => (offline ? { ...insets, top: 0 } : insets),
    [offline, insets],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.page }]}
    >
      <StatusBar
        barStyle={dark && !offline ? 'light-content' : 'dark-content'}
      />
      {offline && <OfflineStrip />}
      <SafeAreaInsetsContext value={remaining}>
        {children}
      </SafeAreaInsetsContext>
      <Toast />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
