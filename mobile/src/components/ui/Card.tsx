import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles, type Space, type Tone } from '../../theme';
import { Gradient } from './Gradient';

interface CardProps extends ViewProps {
  /** Without one the card is plain slate. */
  tone?: Tone;
  gap?: Space;
  /** No padding, for rows and pictures that run to the edge. */
  flush?: boolean;
}

export function Card({ tone, gap, flush, style, ...rest }: CardProps) {
  const look = [styles.card, flush ? styles.flush : styles.padded, gap && { gap: space[gap] }, style];
  return tone ? <Gradient tone={tone} style={look} {...rest} /> : <View style={look} {...rest} />;
}

const styles = themedStyles((palette) => ({
  card: { borderRadius: radius.card, backgroundColor: palette.card },
  padded: { padding: space.lg },
  flush: { overflow: 'hidden' },
}));
