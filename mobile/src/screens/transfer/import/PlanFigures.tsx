import type { ImportPlan } from '@rackmates/core/import/plan/planImport';
import { Column, Row, Text } from '../../../components/ui';
import { formatDay } from '../../../format/dates';
import { formatNumber } from '../../../format/numbers';

export function formatSpan({ workouts }: ImportPlan): string {
  const ends = [...workouts.slice(0, 1), ...workouts.slice(-1)].map(({ day }) => formatDay(day, 'fullDate'));
  return [...new Set(ends)].join(' – ');
}

export function PlanFigures({ plan, prs }: { plan: ImportPlan; prs?: number }) {
  const figures = {
    Workouts: plan.workouts.length,
    Sets: plan.sets,
    ...(prs === undefined ? { Exercises: plan.matches.length } : { PRs: prs }),
  };
  return (
    <Row spread wrap gap="sm">
      {Object.entries(figures).map(([name, figure]) => (
        <Column key={name} accessible role="group" aria-label={name} centered>
          <Text variant="figure">{formatNumber(figure)}</Text>
          <Text variant="secondary" color="onLogged">
            {name}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
