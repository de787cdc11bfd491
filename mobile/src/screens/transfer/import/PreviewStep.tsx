import type { Choices } from '@rackmates/core/import/plan/planImport';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  ListGroup,
  Notice,
  Screen,
  Scroll,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { MatchLists } from './MatchLists';
import { formatSpan, PlanFigures } from './PlanFigures';
import { UNIT_WORDS } from './questionWords';
import { SkippedList } from './SkippedList';
import { TypoList } from './TypoList';
import type { Preview } from './useImport';

interface PreviewStepProps {
  preview: Preview;
  progress: ReactNode;
  onChangeUnit: () => unknown;
  onRevise: (changes: Partial<Choices>) => unknown;
  onConfirm: (confirmedRows: number[]) => unknown;
}

export function PreviewStep({ preview, progress, onChangeUnit, onRevise, onConfirm }: PreviewStepProps) {
  const { picked, answers, choices, plan } = preview;
  const [confirmedRows, setConfirmedRows] = useState<number[]>([]);
  const count = plan.workouts.length;
  return (
    <Screen
      header={<Header title="Check your import" subtitle={picked.name} />}
      footer={
        progress ??
        (count > 0 && (
          <Button
            label={`Import ${formatCount(count, 'workout')}`}
            onPress={() => onConfirm(confirmedRows)}
          />
        ))
      }
    >
      <Scroll>
        {count > 0 ? (
          <Card tone="logged" gap="md">
            <Column gap="xs">
              <Text variant="overline" color="onLogged">
                From {plan.source}
              </Text>
              <Text variant="heading">{formatSpan(plan)}</Text>
            </Column>
            <PlanFigures plan={plan} />
          </Card>
        ) : (
          <EmptyState
            icon="checkmark-done"
            color="gain"
            title="Nothing new in this file"
            message="A newer export will add only what is new."
          />
        )}
        {plan.alreadyHeld > 0 && (
          <Notice
            kind="success"
            message={`${formatCount(plan.alreadyHeld, 'workout is', 'workouts are')} already in your log.`}
          />
        )}
        {answers.unit && count > 0 && (
          <Notice
            message={`Weights are read as ${UNIT_WORDS[answers.unit].toLowerCase()}.`}
            action={{ label: 'Change', onPress: onChangeUnit }}
          />
        )}
        {plan.deletedBefore > 0 && (
          <ListGroup>
            <SwitchRow
              title={`Bring back ${formatCount(plan.deletedBefore, 'workout')} you deleted`}
              on={choices.restoresDeleted}
              onChange={(restoresDeleted) => onRevise({ restoresDeleted })}
            />
          </ListGroup>
        )}
        <TypoList typos={plan.typos} confirmedRows={confirmedRows} onChange={setConfirmedRows} />
        <SkippedList skipped={plan.skipped} />
        <MatchLists
          matches={plan.matches}
          onChange={(written, id) => onRevise({ exercises: [...choices.exercises, [written, id]] })}
        />
      </Scroll>
    </Screen>
  );
}
