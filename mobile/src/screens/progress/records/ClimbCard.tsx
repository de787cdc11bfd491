import { plottedSteps, type ClimbStep } from '@rackmates/core/progress/climb';
import type { RecordKind } from '@rackmates/core/records/record';
import { dayOf, daysBetween, type Day } from '@rackmates/core/time/day';
import { useState } from 'react';
import { StepChart } from '../../../components/charts/StepChart';
import { Card, Column, Pill, Row, Text } from '../../../components/ui';
import { formatDay, formatNearDay } from '../../../format/dates';
import { formatCount, formatNumber } from '../../../format/numbers';
import { formatRecord, KIND_NAMES, shownRecord } from '../../../format/records';
import { useUnit } from '../../../hooks/data/account';
import { useServices } from '../../../hooks/useServices';
import { themedStyles } from '../../../theme';
import { BigFigure } from '../BigFigure';
import { chartPoints } from './chartPoints';

interface ClimbCardProps {
  kind: RecordKind;
  climb: readonly ClimbStep[];
  lockedSteps: number;
  today: Day;
}

const since = (day: Day, today: Day) =>
  day === today
    ? 'today'
    : `since ${formatDay(day, daysBetween(day, today) > 180 ? 'shortMonthYear' : 'date')}`;

export function ClimbCard({ kind, climb, lockedSteps, today }: ClimbCardProps) {
  const steps = plottedSteps(climb);
  const unit = useUnit();
  const { haptics } = useServices();
  // Counted back from the current record, so that unlocking earlier steps does not move the choice.
  const [stepsBack, setStepsBack] = useState(0);
  const last = steps.length - 1;
  const selected = Math.max(0, last - stepsBack);
  const [first, step, current] = [steps[0], steps[selected], steps[last]];
  if (!first || !step || !current) return null;

  const dayOfStep = formatNearDay(dayOf(step.entry.achievedAt), today);
  const riseTo = ({ value }: ClimbStep) =>
    `${formatRecord(kind, value - first.value, unit)} ${since(dayOf(first.entry.achievedAt), today)}`;
  const summary = `${KIND_NAMES[kind]}: ${formatRecord(kind, current.value, unit)}${last > 0 ? `, up ${riseTo(current)}` : ''}`;
  const select = (index: number) => {
    if (index !== selected) haptics.play('key');
    setStepsBack(last - index);
  };

  return (
    <Card gap="sm">
      <Column>
        <Text variant="overline" color="muted">
          {step === current ? `Record · ${dayOfStep}` : dayOfStep}
        </Text>
        <Row spread gap="sm">
          <BigFigure
            variant="hero"
            color="record"
            value={formatNumber(shownRecord(kind, step.value, unit))}
            unit={kind === 'max_reps' ? 'reps' : unit}
          />
          {last === 0 && lockedSteps === 0 && (
            <Text variant="secondary" color="muted" grow style={styles.rise}>
              Beat it to start the climb
            </Text>
          )}
          {step !== first && (
            <Text variant="caption" color="gain" grow style={styles.rise}>
              ▲ {riseTo(step)}
            </Text>
          )}
        </Row>
      </Column>
      <StepChart
        points={chartPoints(kind, steps, unit)}
        summary={summary}
        selected={selected}
        reading={`${formatRecord(kind, step.value, unit)}, ${dayOfStep}`}
        onSelect={select}
      />
      {lockedSteps > 0 && (
        <Row>
          <Pill
            icon="lock-closed"
            ground="premiumTint"
            color="onPremium"
            text={`${formatCount(lockedSteps, 'earlier step')} locked`}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = themedStyles(() => ({
  rise: { textAlign: 'right' },
}));
