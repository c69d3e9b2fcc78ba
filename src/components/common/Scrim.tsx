import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { onScreenChange } from '@/services/navigation';
import { themedStyles } from '@/theme';
import { isSecondTap } from './secondTap';

interface ScrimProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  position: 'center' | 'flex-end';
}

/** Dims the screen behind a sheet or a dialog. A tap on it, Back, Escape and another screen's opening all close. */
export function Scrim({ visible, title, onClose, position, children }: PropsWithChildren<ScrimProps>) {
  const styles = useStyles();
  const close = useEffectEvent(onClose);
  useEffect(() => (visible ? onScreenChange(() => close()) : undefined), [visible]);
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The web's Modal is no dialog, traps no focus and ignores Escape until its fade has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => isSecondTap(event) || onClose()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // On the web this takes the first focus, which would otherwise land on a button such as Delete.
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        style={[styles.stage, { justifyContent: position }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none', outlineStyle: 'solid', outlineWidth: 0 },
}));
