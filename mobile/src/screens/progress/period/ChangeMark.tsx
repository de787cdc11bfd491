import type { Change } from '@rackmates/core/progress/comparison';
import { Icon, Row, Text } from '../../../components/ui';
import { formatNumber } from '../../../format/numbers';
import { themedStyles } from '../../../theme';

const LOOKS = {
  up: { icon: 'caret-up', color: 'gain', word: 'Up' },
  down: { icon: 'caret-down', color: 'loss', word: 'Down' },
  level: { icon: 'remove', color: 'muted', word: 'Even' },
} as const;

export const speakChange = ({ direction, percent }: Change): string =>
  `${LOOKS[direction].word}${percent ? ` ${formatNumber(percent)}%` : ''}`;

/** ▲ 8%, or with `against` ▲ 8% on November. */
export function ChangeMark({ change, against }: { change: Change; against?: string }) {
  const { icon, color, word } = LOOKS[change.direction];
  const ending = against ? ` ${change.direction === 'level' ? 'with' : 'on'} ${against}` : '';
  return (
    <Row accessible role="img" aria-label={speakChange(change) + ending} style={styles.mark}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.words}>
        {(change.percent ? `${formatNumber(change.percent)}%` : word) + ending}
      </Text>
    </Row>
  );
}

const styles = themedStyles(() => ({
  mark: { gap: 2, flexShrink: 1 },
  words: { flexShrink: 1 },
}));
