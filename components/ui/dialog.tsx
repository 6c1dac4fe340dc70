import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';

const styles = StyleSheet.create({
  // Touches outside the panel reach the backdrop.
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});

interface Props {
  title: string;
  message?: string;
  /** Called for Android's Back and for a touch outside the dialog. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while mounted. */
export function Dialog({ title, message, onDismiss, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        className="absolute inset-0 bg-black/60"
      />
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View
          onAccessibilityEscape={onDismiss}
          className="w-[90%] max-w-sm shrink overflow-hidden rounded-3xl border border-border bg-card"
          style={{ marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 p-5">
            <View className="gap-2">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text variant="secondary">{message}</Text>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
