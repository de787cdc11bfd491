import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import { footerContent, Screen } from './Screen';
import { spacedContent } from './Scroll';

interface FormScreenProps {
  header: ReactNode;
  footer: ReactNode;
  backdrop?: ReactNode;
  /** Changing this value resets the scroll offset. */
  scrollKey?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Space between the caret and the footer, for the field's padding and its error message. */
const CARET_MARGIN = 2 * space.xl;

/** A scrolling form that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({ header, footer, backdrop, scrollKey, contentStyle, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header} backdrop={backdrop}>
      <KeyboardAwareScrollView
        key={scrollKey}
        tabIndex={0}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[spacedContent, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
        {footer ? (
          <View style={footerContent} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        ) : null}
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = themedStyles((palette) => ({
  footer: { backgroundColor: palette.page },
}));
