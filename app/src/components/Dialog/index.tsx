import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radius, space, useColors, useCramped } from '../../theme';
import AppText from '../AppText';
import Button, { ButtonPair } from '../Button';
import Notice from '../Notice';

export interface DialogProps {
  icon: LucideIcon;
  title: string;
  /** A string becomes a grey paragraph. */
  children?: ReactNode;
  destructive?: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  confirmDisabled?: boolean;
  /** While busy it cannot be dismissed or confirmed again. */
  busy?: boolean;
  /** Why the last try failed. The confirm button then offers to try again. */
  error?: string;
}

/** Open for as long as it is rendered: `{asking && <Dialog … />}`. */
export default function Dialog({
  icon: Icon,
  title,
  children,
  destructive = false,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  confirmDisabled,
  busy = false,
  error,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cramped = useCramped();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => {
        if (!busy) onCancel();
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.centre,
            { paddingTop: top + space.lg, paddingBottom: bottom + space.lg },
          ]}
        >
          <View
            style={[
              styles.dialog,
              { backgroundColor: colors.card, borderColor: colors.cardEdge },
            ]}
          >
            <View style={styles.head}>
              <Icon size={32} color={destructive ? colors.bad : colors.text} />
              <AppText
                variant={cramped ? 'rowTitle' : 'subheading'}
                level={1}
                align="center"
              >
                {title}
              </AppText>
            </View>
            {typeof children === 'string' ? (
              <AppText color="second" align="center">
                {children}
              </AppText>
            ) : (
              children
            )}
            {error ? <Notice tone="bad" text={error} /> : null}
            <ButtonPair
              first={
                <Button
                  kind="quiet"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={onCancel}
                  disabled={busy}
                />
              }
              second={
                <Button
                  kind={destructive ? 'danger' : 'main'}
                  label={error ? t('common.retry') : confirmLabel}
                  onPress={onConfirm}
                  disabled={confirmDisabled}
                  busy={busy}
                />
              }
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  head: { alignItems: 'center', gap: space.sm },
});
