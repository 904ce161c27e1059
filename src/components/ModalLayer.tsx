import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

interface Props {
  label: string;
  onDismiss(): void;
  /** Drawn by the app's root, and may open unasked while another is showing. */
  atRoot?: boolean;
  children: ReactNode;
}

/** Lies over the whole app, and holds the focus until it is dismissed. */
export function ModalLayer({
  label,
  onDismiss,
  atRoot,
  children,
}: Props): ReactElement {
  const layer = (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
  // iOS refuses a modal while a picker or sheet is up, and its unseen host then
  // takes every tap for good. A plain view simply waits underneath.
  if (atRoot && Platform.OS === 'ios') {
    return layer;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {layer}
    </Modal>
  );
}
