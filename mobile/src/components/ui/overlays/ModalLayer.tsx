import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useBackButton } from '../../../hooks/useBackButton';
import { themedStyles } from '../../../theme';
import { useOverlays } from './overlayContext';

interface ModalLayerProps {
  label: string;
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims the app under a sheet or dialog, and closes it on a tap outside or on Android's back button. */
export function ModalLayer({ label, onDismiss, style, children }: ModalLayerProps) {
  useBackButton(onDismiss);
  const { coverApp } = useOverlays();
  useEffect(() => coverApp(), [coverApp]);
  // Before the children mount, so that a field of theirs can take the keyboard.
  useState(() => Keyboard.dismiss());
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, style]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onPress={onDismiss}
      />
      {children}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
}));
