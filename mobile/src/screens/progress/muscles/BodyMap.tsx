import { MUSCLES, type Muscle } from '@rackmates/core/exercises/exercise';
import { MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import type { MuscleTally } from '@rackmates/core/progress/breakdown';
import { memo } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path, Use } from 'react-native-svg';
import { Row } from '../../../components/ui';
import { formatNames } from '../../../format/words';
import { heatColors, palette, space, themedStyles } from '../../../theme';
import { FIGURE, FIGURE_SIZE, type Side } from './figure';
import { muscleAt } from './muscleAt';

export const heatColor = (heat = 0): string => heatColors[heat - 1] ?? palette.field;

const Part = memo(function Part({ outlines = [], heat }: { outlines?: string[]; heat?: number }) {
  return <Path d={outlines.join('')} fill={heatColor(heat)} />;
});

interface BodyProps {
  /** Ranked. */
  muscles: readonly MuscleTally[];
  onOpen: (muscle: Muscle) => void;
}

function Body({ side, muscles, onOpen }: BodyProps & { side: Side }) {
  const { width, height } = FIGURE_SIZE;
  const figure = FIGURE[side];
  const half = (
    <>
      <Part outlines={figure.frame} />
      {MUSCLES.filter((muscle) => figure[muscle]).map((muscle) => (
        <Part
          key={muscle}
          outlines={figure[muscle]}
          heat={muscles.find((tally) => tally.muscle === muscle)?.heat}
        />
      ))}
    </>
  );
  const open = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) => {
    const muscle = muscleAt(side, locationX - width / 2, locationY);
    if (muscle) onOpen(muscle);
  };
  return (
    <View onStartShouldSetResponder={() => true} onResponderRelease={open} style={styles.body}>
      <Svg width={width} height={height} viewBox={`${-width / 2} 0 ${width} ${height}`}>
        <G id={`half-${side}`}>{half}</G>
        <Use href={`#half-${side}`} transform="scale(-1, 1)" />
      </Svg>
    </View>
  );
}

export function BodyMap({ periodName, ...body }: BodyProps & { periodName: string }) {
  const trained = body.muscles.filter(({ sets }) => sets > 0).map(({ muscle }) => MUSCLE_LABELS[muscle]);
  const summary =
    trained.length > 0 ? `Most trained: ${formatNames(trained.slice(0, 3))}` : 'Nothing trained';
  return (
    <Row accessible role="img" aria-label={`Muscle heatmap, ${periodName}. ${summary}`} style={styles.sides}>
      <Body side="front" {...body} />
      <Body side="back" {...body} />
    </Row>
  );
}

const styles = themedStyles(() => ({
  sides: { justifyContent: 'space-evenly', paddingVertical: space.sm },
  body: { pointerEvents: 'box-only' },
}));
