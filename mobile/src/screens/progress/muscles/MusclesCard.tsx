import type { Muscle } from '@rackmates/core/exercises/exercise';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { periodTitle } from '../../../components/progress/periodWords';
import { Card, DeferredRender, Row, Text } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { heatColors, themedStyles } from '../../../theme';
import type { PeriodFigures } from '../period/usePeriodFigures';
import { BodyMap } from './BodyMap';
import { MuscleRanking } from './MuscleRanking';
import { MuscleSheet } from './MuscleSheet';

const Legend = memo(function Legend() {
  return (
    <Row
      accessible
      role="img"
      aria-label="Five shades, from dark for fewer sets to bright for more"
      style={styles.legend}
    >
      <Text variant="secondary" color="muted">
        Less
      </Text>
      {heatColors.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
      ))}
      <Text variant="secondary" color="muted">
        More
      </Text>
    </Row>
  );
});

export function MusclesCard({ figures }: { figures: PeriodFigures }) {
  const [opened, setOpened] = useState<Muscle | null>(null);
  const periodName = periodTitle(figures.period, useToday());
  const tally = figures.muscles.find(({ muscle }) => muscle === opened);
  return (
    <Card gap="xs">
      <Row spread wrap>
        <Text role="heading" variant="heading">
          Sets by muscle
        </Text>
        <Legend />
      </Row>
      <BodyMap periodName={periodName} muscles={figures.muscles} onOpen={setOpened} />
      <DeferredRender>
        <MuscleRanking muscles={figures.muscles} onOpen={setOpened} />
      </DeferredRender>
      {tally && (
        <MuscleSheet
          tally={tally}
          exercises={figures.exercises}
          periodName={periodName}
          onClose={() => setOpened(null)}
        />
      )}
    </Card>
  );
}

const styles = themedStyles(() => ({
  legend: { gap: 3 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
}));
