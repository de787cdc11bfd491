import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';

/** Blocks that hold the place of cards or rows while they load. */
export function Skeleton({ count = 3, height = 96 }: { count?: number; height?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height, opacity: 1 - index / (count + 1) }]}>
          <View style={[styles.line, styles.title]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  stack: { gap: space.md },
  block: {
    gap: space.sm,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  line: { width: '70%', height: 8, borderRadius: radius.round, backgroundColor: palette.field },
  title: { width: '40%', height: 12 },
}));
