import { FREE_HISTORY_DAYS } from '@rackmates/core/premium/gates';
import { historiesOf, openSteps, type RecordHistory } from '@rackmates/core/progress/climb';
import type { RecordKind } from '@rackmates/core/records/record';
import type { Day } from '@rackmates/core/time/day';
import { useMemo, useState } from 'react';
import { LockedHistory } from '../../../components/progress/LockedHistory';
import { Unread } from '../../../components/progress/Unread';
import {
  DeferredRender,
  EmptyState,
  Header,
  Screen,
  Scroll,
  SectionTitle,
  Segments,
} from '../../../components/ui';
import { KIND_NAMES } from '../../../format/records';
import { useExerciseLookup } from '../../../hooks/data/account';
import { useRecordEntries } from '../../../hooks/data/records';
import { usePremium } from '../../../hooks/premium/usePremium';
import { useToday } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/screenTable';
import { ClimbCard } from './ClimbCard';
import { ClimbSteps } from './ClimbSteps';
import { NoRecords } from './NoRecords';
import { RepBests } from './RepBests';

const BY_REPS = { value: 'by_reps', label: 'By reps' } as const;

function Climb({ history, today }: { history: RecordHistory; today: Day }) {
  const { kind } = history;
  const steps = openSteps(history, usePremium().firstOpenDay);
  const lockedSteps = history.steps.length - steps.length;
  return (
    <>
      <ClimbCard kind={kind} climb={steps} lockedSteps={lockedSteps} today={today} />
      <SectionTitle title="How it climbed" />
      <DeferredRender>
        <ClimbSteps kind={kind} steps={steps} today={today} />
        {lockedSteps > 0 && (
          <LockedHistory
            title="See the whole climb"
            message={`Premium opens the steps from more than ${FREE_HISTORY_DAYS} days ago.`}
          />
        )}
      </DeferredRender>
    </>
  );
}

export function RecordScreen({ route: { params } }: ScreenProps<'Record'>) {
  const today = useToday();
  const exercise = useExerciseLookup()(params.exerciseId);
  const { data: entries, ...reading } = useRecordEntries(exercise.id);
  const histories = useMemo(() => entries && historiesOf(entries), [entries]);
  const [view, setView] = useState<RecordKind | 'by_reps' | undefined>(params.kind);

  function content() {
    if (!histories) return <Unread stored={reading} count={2} height={280} />;
    const history = histories.find(({ kind }) => kind === view) ?? histories[0];
    if (!history && exercise.loadType === 'assisted') {
      return (
        <EmptyState
          icon="trophy"
          color="muted"
          title="Assisted lifts set no records"
          message="Their weight is help, not load."
        />
      );
    }
    if (!history) return <NoRecords />;
    const kinds = histories.map(({ kind }) => ({ value: kind, label: KIND_NAMES[kind] }));
    const isWeighted = histories.some(({ kind }) => kind === 'max_weight');
    return (
      <>
        {isWeighted && (
          <Segments
            label="Kind of record"
            options={[...kinds, BY_REPS]}
            value={view === 'by_reps' ? view : history.kind}
            onChange={setView}
          />
        )}
        {view === 'by_reps' ? (
          <RepBests exerciseId={exercise.id} today={today} />
        ) : (
          <Climb key={history.kind} history={history} today={today} />
        )}
      </>
    );
  }

  return (
    <Screen header={<Header title={exercise.name} />}>
      <Scroll>{content()}</Scroll>
    </Screen>
  );
}
