import type { Tier } from '@rackmates/core/xp/levels';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { capitalise } from '../../format/words';
import { font, palette, tierColors } from '../../theme';

// Each tier has its own outline, so that none is told by colour alone.
const OUTLINES: Record<Tier, string> = {
  beginner: 'M24 5a19 19 0 1 0 0 38 19 19 0 0 0 0-38z',
  bronze: 'M24 3l18 10.5v21L24 45 6 34.5v-21z',
  silver: 'M24 3c6 3.5 12 5 19 6 0 17-5 29-19 36C10 38 5 26 5 9c7-1 13-2.5 19-6z',
  gold: 'M24 2l6.5 6.3 9-.1v9.1L46 24l-6.5 6.6v9l-9 .1L24 46l-6.5-6.3-9-.1v-9L2 24l6.5-6.7V8.2l9 .1z',
  platinum: 'M24 3l8 6 14-3-4 14 2 9-20 17L4 29l2-9L2 6l14 3z',
  diamond: 'M12 7h24l10 13-22 25L2 20z',
  mythic: 'M4 6l11 8 9-12 9 12 11-8-3 28-17 12L7 34z',
};

interface TierBadgeProps {
  tier: Tier;
  /** Left out on a badge too small to hold it. */
  level?: number;
  size?: number;
}

export function TierBadge({ tier, level, size = 48 }: TierBadgeProps) {
  const id = useId();
  const [light, dark] = tierColors[tier];
  const name = level === undefined ? capitalise(tier) : `${capitalise(tier)}, level ${level}`;
  return (
    <View accessible role="img" aria-label={name}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={light} />
            <Stop offset={1} stopColor={dark} />
          </LinearGradient>
        </Defs>
        <Path d={OUTLINES[tier]} fill={`url(#${id})`} stroke={light} strokeWidth={2} strokeLinejoin="round" />
        {level !== undefined && (
          <Text
            x={24}
            y={29.5}
            textAnchor="middle"
            fontFamily={font.heavy}
            fontSize={level > 99 ? 14 : 17}
            fill={palette.onLight}
          >
            {level}
          </Text>
        )}
      </Svg>
    </View>
  );
}
