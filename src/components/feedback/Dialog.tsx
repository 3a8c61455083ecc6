import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Button, type Action } from '../inputs/Button';
import { Text } from '../Text';

interface DialogProps {
  title: string;
  text?: string;
  /** The back gesture also performs it. */
  dismissAction: Action;
  confirmAction?: Action & { isDestructive?: boolean };
  /** Keeps a stray tap on the backdrop from discarding what the user entered. */
  hasInput?: boolean;
  isWide?: boolean;
  /** An icon button at the start of the row of actions. */
  leadingAction?: ReactNode;
  children?: ReactNode;
}

/** Visible while mounted. A native modal, unlike Paper's, keeps TalkBack inside the dialog. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, text, dismissAction, confirmAction, hasInput, isWide, leadingAction, children } =
    props;
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={dismissAction.onPress}
    >
      <Pressable
        aria-hidden
        disabled={hasInput}
        onPress={dismissAction.onPress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <SafeAreaView style={[styles.frame, styles.centered]}>
          <View
            style={[
              styles.dialog,
              isWide && styles.wide,
              { backgroundColor: colors.surfaceContainer },
            ]}
          >
            <ScrollView
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text variant="titleLarge" role="heading">
                {title}
              </Text>
              {text && (
                <Text variant="bodyMedium" color="onSurfaceVariant">
                  {text}
                </Text>
              )}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {leadingAction && <View style={styles.leadingAction}>{leadingAction}</View>}
              <Button variant="text" {...dismissAction} />
              {confirmAction && (
                <Button
                  variant="text"
                  color={confirmAction.isDestructive ? 'error' : 'primary'}
                  label={confirmAction.label}
                  onPress={confirmAction.onPress}
                />
              )}
            </View>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  dialog: { width: '100%', maxWidth: 352, flexShrink: 1, borderRadius: RADIUS.xxl },
  leadingAction: { marginRight: 'auto' },
  wide: { maxWidth: 600 },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
