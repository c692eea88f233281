import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';

import { ThemeContext } from '@/theme/ThemeContext';
import type { Theme } from '@/theme/themes';

interface ModalLayerProps {
  theme: Theme;
  isVisible?: boolean;
  /** Called by Android's back button. */
  onRequestClose: () => void;
}

/** A scrim over the whole window, which keeps `children` above the keyboard. */
export function ModalLayer({
  theme,
  isVisible = true,
  onRequestClose,
  children,
}: PropsWithChildren<ModalLayerProps>): ReactElement {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <ThemeContext value={theme}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { backgroundColor: theme.colors.scrim }]}
        >
          {children}
        </KeyboardAvoidingView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
});
