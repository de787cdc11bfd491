import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ContextType, ReactNode } from 'react';
import { Platform, TextInput, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles } from '../../../theme';
import { IconButton } from '../IconButton';
import { InputKindContext } from '../Input';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { ModalLayer } from './ModalLayer';

interface OpenSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's input throws on blur in a browser, where there is no keyboard to avoid.
const sheetInput = { Native: Platform.OS === 'web' ? TextInput : BottomSheetTextInput } as ContextType<
  typeof InputKindContext
>;
const QUICK = { duration: 200 };

const Ground = ({ style }: Pick<ViewProps, 'style'>) => <View style={[style, styles.ground]} />;
const Grip = () => <View style={styles.grip} />;

export function OpenSheet({ title, subtitle, onClose, children }: OpenSheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onDismiss={onClose}>
      <View style={styles.column}>
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + space.xl}
          animationConfigs={QUICK}
          keyboardBlurBehavior="restore"
          backgroundComponent={Ground}
          handleComponent={Grip}
          // By default the library hides all that a sheet holds behind one unnamed slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
              <Row gap="sm">
                <Column grow>
                  <Text role="heading" variant="cardTitle" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="secondary" color="muted">
                      {subtitle}
                    </Text>
                  )}
                </Column>
                <IconButton label="Close" icon="close" ground="track" onPress={onClose} />
              </Row>
              <InputKindContext value={sheetInput}>{children}</InputKindContext>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </ModalLayer>
  );
}

const styles = themedStyles((palette) => ({
  column: { ...column, flex: 1, pointerEvents: 'box-none' },
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  content: { paddingHorizontal: space.lg },
}));
