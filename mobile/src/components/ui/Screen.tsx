import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, themedStyles } from '../../theme';

interface ScreenProps {
  /** A `Header`, which clears the status bar itself. Without one the content does not. */
  header?: ReactNode;
  /** Stays at the foot: the main action, or a `Composer`. */
  footer?: ReactNode;
  /** Drawn behind everything, such as a `Glow`. */
  backdrop?: ReactNode;
  /** Resizes the content and footer to stay above the keyboard. Scrolling forms use `FormScreen` instead. */
  hasFields?: boolean;
  /** A `Scroll`, or a list whose `contentContainerStyle` is `pageContent`. */
  children: ReactNode;
}

export const footerContent = {
  ...column,
  gap: space.sm,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
};

export function Screen({ header, footer, backdrop, hasFields, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = isTab ? 0 : insets.bottom;
  const content = (
    <>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: homeBar }} />
    </>
  );
  return (
    <View style={styles.screen}>
      {backdrop}
      {hasFields ? (
        // The keyboard covers the home bar, so the room kept for that is given back.
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.fill}>
          {content}
        </KeyboardAvoidingView>
      ) : (
        content
      )}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  footer: footerContent,
}));
