import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, shadow, space, themedStyles } from '../../../theme';
import { Appear } from '../Appear';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import type { ToastMessage } from './overlayContext';

const READING_MS = 3000;
const DECIDING_MS = 6000;
/** Under the header's buttons, and far from the dock, the tab bar and the keyboard. */
const BELOW_HEADER = 60;

export function Toast({ toast, onDone }: { toast: ToastMessage; onDone: (next: null) => void }) {
  const { message, kind, action } = toast;
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => onDone(null),
      toast.action || toast.kind === 'error' ? DECIDING_MS : READING_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onDone]);
  const act = () => {
    onDone(null);
    return action?.onPress();
  };
  return (
    <View style={[styles.layer, { top: top + BELOW_HEADER }]}>
      <Appear key={message} from="above" role="status" style={styles.toast}>
        <Row grow gap="sm" style={styles.words}>
          {kind === 'error' && <Icon name="alert-circle" color="danger" />}
          <Text variant="label" grow>
            {message}
          </Text>
        </Row>
        {action && <Button small look="light" label={action.label} onPress={act} />}
      </Appear>
    </View>
  );
}

const styles = themedStyles((palette) => ({
  layer: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  toast: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.sheet + 2,
    backgroundColor: palette.field,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  words: { padding: space.md, pointerEvents: 'none' },
}));
