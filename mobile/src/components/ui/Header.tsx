import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles, TOUCH_TARGET, type Tone } from '../../theme';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const WAYS_OUT = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** `none` is a tab's large title. */
  wayOut?: keyof typeof WAYS_OUT | 'none';
  /** Defaults to going back. */
  onLeave?: () => void;
  /** Colours the header of a detail screen. */
  tone?: Tone;
  actions?: ReactNode;
  /** Goes under the title, inside the header. */
  children?: ReactNode;
}

export function Header({ title, subtitle, wayOut = 'back', onLeave, tone, actions, children }: HeaderProps) {
  const navigation = useNavigation();
  const clearance = { paddingTop: useSafeAreaInsets().top + space.md };
  const content = (
    <Column gap="md" style={styles.content}>
      <Row gap="sm" style={styles.bar}>
        {wayOut !== 'none' && (
          <IconButton {...WAYS_OUT[wayOut]} ground="veil" onPress={onLeave ?? (() => navigation.goBack())} />
        )}
        <Column grow style={wayOut !== 'none' && styles.besideButton}>
          {title !== undefined && (
            <Text role="heading" variant={wayOut === 'none' ? 'title' : 'cardTitle'} numberOfLines={2}>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="secondary" color={tone ? 'text' : 'muted'} numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </Column>
  );
  return tone ? (
    <Gradient tone={tone} style={[styles.toned, clearance]}>
      {content}
    </Gradient>
  ) : (
    <View style={clearance}>{content}</View>
  );
}

const styles = themedStyles(() => ({
  content: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md },
  bar: { minHeight: TOUCH_TARGET },
  besideButton: { marginLeft: space.xs },
  toned: {
    paddingBottom: space.xs,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
}));
