import { restLength, secondsLeft, type Rest } from '@rackmates/core/rest/rest';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { formatRest } from '../../../format/sets';
import { useTick } from '../../../hooks/workout/useTick';
import { gradients, themedStyles } from '../../../theme';

/** All that a tick redraws. The bar drains in steps of a second, so that nothing runs between ticks. */
export function Countdown({ rest }: { rest: Rest }) {
  const left = secondsLeft(rest, useTick(rest.endsAt));
  const text = formatRest(left);
  const fill =
    left > 0 ? [styles.draining, { transform: [{ scaleX: left / restLength(rest) }] }] : styles.over;
  return (
    <>
      <View style={[StyleSheet.absoluteFill, fill]} />
      <Icon name={left > 0 ? 'timer-outline' : 'alarm'} size={22} />
      <Text
        role="timer"
        aria-label="Rest"
        accessibilityValue={{ text }}
        variant="figure"
        grow
        tabular
        numberOfLines={1}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </>
  );
}

const styles = themedStyles((palette) => ({
  draining: { transformOrigin: 'left', backgroundColor: palette.logged },
  over: { backgroundColor: gradients.rivalry[1] },
}));
