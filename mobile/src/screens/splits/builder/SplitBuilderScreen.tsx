import { inWeekOrder, newSplit } from '@rackmates/core/splits/building';
import type { SplitForm } from '@rackmates/core/splits/splitSchema';
import { STARTERS, type Starter } from '@rackmates/core/splits/starters';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, FormScreen, Header, Row, useToast } from '../../../components/ui';
import { useSplits } from '../../../hooks/data/account';
import { usePremium } from '../../../hooks/premium/usePremium';
import { useActiveSplit } from '../../../hooks/splits/useActiveSplit';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/screenTable';
import { changePreferences, saveSplit } from '../../../store/account/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { space, themedStyles } from '../../../theme';
import { ExercisesStep } from './ExercisesStep';
import { StartStep } from './StartStep';
import { StepBack } from './StepBack';
import { StepTrail } from './StepTrail';
import { useSplitForm } from './useSplitForm';
import { WeekStep } from './WeekStep';

type Step = 'Start' | 'Week' | 'Exercises';

export function SplitBuilderScreen({ route }: ScreenProps<'SplitBuilder'>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { newId } = useServices();
  const { unlock } = usePremium();
  const hasActiveSplit = useActiveSplit() !== undefined;
  const existing = useSplits().find((split) => split.id === route.params?.splitId);
  // If another device deletes the split meanwhile, what was entered here is saved as a new one.
  const [unusedId] = useState(() => newId());
  const splitId = existing?.id ?? unusedId;
  const firstStarter = STARTERS.find(({ name }) => name === route.params?.starter);
  const draft = useSplitForm(existing, firstStarter);
  const allowLeaving = useLeaveGuard(draft.isDirty);

  const steps: Step[] = existing ? ['Week', 'Exercises'] : ['Start', 'Week', 'Exercises'];
  const [step, setStep] = useState<Step>(existing || firstStarter ? 'Week' : 'Start');
  const previous = steps[steps.indexOf(step) - 1];

  function startFrom(starter: Starter) {
    draft.startFrom(starter);
    setStep('Week');
  }

  async function next() {
    if (await draft.checkNames()) setStep('Exercises');
  }

  async function save({ name, days }: SplitForm) {
    if (!(await unlock('splits'))) return;
    const content = { name, days: inWeekOrder(days) };
    dispatch(saveSplit(existing ? { ...existing, ...content } : newSplit(splitId, content)));
    if (!hasActiveSplit) dispatch(changePreferences({ activeSplitId: splitId }));
    allowLeaving();
    navigation.dispatch(StackActions.popTo('Split', { splitId }));
  }

  const submit = draft.handleSubmit(save, () =>
    toast({ kind: 'error', message: 'Check each day’s exercises' }),
  );
  const footer = step !== 'Start' && (
    <Row gap="sm">
      {previous && <StepBack onBack={() => setStep(previous)} />}
      {step === 'Week' ? (
        <Button label="Next" style={styles.forward} onPress={next} />
      ) : (
        <Button label="Save split" icon="checkmark" style={styles.forward} onPress={submit} />
      )}
    </Row>
  );

  return (
    <FormScreen
      scrollKey={step}
      contentStyle={styles.page}
      header={
        <Header tone="premium" wayOut="close" title={existing ? 'Edit split' : 'New split'}>
          <StepTrail steps={steps} current={step} />
        </Header>
      }
      footer={footer}
    >
      {step === 'Start' && <StartStep onChoose={startFrom} />}
      {step === 'Week' && <WeekStep draft={draft} />}
      {step === 'Exercises' && <ExercisesStep draft={draft} />}
    </FormScreen>
  );
}

const styles = themedStyles(() => ({
  page: { paddingTop: space.lg },
  forward: { flex: 2 },
}));
