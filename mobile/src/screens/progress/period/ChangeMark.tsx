import type { Change } from '@rackmates/core/progress/comparison';
import { Text } from '../../../components/ui';
import { formatNumber } from '../../../format/numbers';
import { themedStyles } from '../../../theme';

const LOOKS = {
  up: { sign: '▲', color: 'gain', word: 'Up' },
  down: { sign: '▼', color: 'loss', word: 'Down' },
  level: { sign: '=', color: 'muted', word: 'Even' },
} as const;

export const speakChange = ({ direction, percent }: Change): string =>
  `${LOOKS[direction].word}${percent ? ` ${formatNumber(percent)}%` : ''}`;

/** ▲ 8%, or with `against` ▲ 8% on November. */
export function ChangeMark({ change, against }: { change: Change; against?: string }) {
  const { sign, color, word } = LOOKS[change.direction];
  const ending = against ? ` ${change.direction === 'level' ? 'with' : 'on'} ${against}` : '';
  return (
    <Text
      role="img"
      aria-label={speakChange(change) + ending}
      variant="caption"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.mark}
    >
      {`${sign} ${change.percent ? `${formatNumber(change.percent)}%` : word}${ending}`}
    </Text>
  );
}

const styles = themedStyles(() => ({
  mark: { flexShrink: 1 },
}));
