import { View } from 'react-native';
import { palette, radius, themedStyles, type ColorRole } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
  height?: number;
}

export function ProgressBar({ label, fraction, color = 'action', height = 10 }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = themedStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: palette.veil },
  fill: { height: '100%', borderRadius: radius.round },
}));
