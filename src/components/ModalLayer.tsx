import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { FullWindowOverlay } from 'react-native-screens';

type ModalLayerProps = {
  /** The layer's name for screen readers. */
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
};

/**
 * Draws `children` over the whole window. On iOS a `Modal` is a presented view
 * controller, which UIKit refuses while another is shown or being dismissed.
 * `FullWindowOverlay` is a plain subview of the window, so layers can overlap.
 */
export const ModalLayer = ({
  label,
  onRequestClose,
  children,
}: ModalLayerProps): ReactElement =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <View
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        // Stops touches from bubbling to the control that rendered the layer.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
