import { replayHistory } from '@rackmates/core/prediction/replay';
import { uploadTraining } from '@rackmates/dev/sampleCrew/upload';
import { builtInExercise } from '@rackmates/core/exercises/catalogue';
import { MINUTE } from '@rackmates/core/time/spans';
import { accountOnServer } from '../support/accountOnServer';
import { pastWorkout, straightSets, type Lifts } from '../support/pastWorkout';
import { countTaps } from '../support/tapCounter';
import { button, expect, press, shown, test } from './fixtures';
import { exerciseCard, finishWorkout, restTimer, typeInto } from './steps/logging';

const LAST_TIME: Lifts = { 'bench-press': straightSets(3, 80, 8), 'lateral-raise': straightSets(3, 10, 12) };

// prettier-ignore
const TODAY: Lifts = {
  'bench-press': [[80, 8], [80, 9], [77.5, 7]],
  'lateral-raise': [[8.25, 11], [8.25, 30], [10, 12], [10, 10]],
};

const asHistory = (workout: string, lifts: Lifts) =>
  Object.entries(lifts).flatMap(([exercise, sets]) =>
    sets.map(([weight, reps]) => ({ workout, exercise, weight, reps, unit: 'kg' as const })),
  );

/** Goes only by what is on the screen, as a lifter would. */
async function logTheShortestWay(page, card, set, [weight, reps]) {
  const [weightKey, repKey] = [button(page, `Weight ${weight} kg`), button(page, `Log ${reps} reps`)];
  const [repsField, check] = [button(card, `Set ${set} reps`), button(card, `Check set ${set}`)];
  const [hasWeightKey, hasRepKey] = [await weightKey.isVisible(), await repKey.isVisible()];
  if (!hasWeightKey) await typeInto(button(page, 'Open keypad'), weight);
  else if ((await weightKey.getAttribute('aria-pressed')) !== 'true') await weightKey.click();

  if ((await repsField.allInnerTexts()).includes(String(reps))) return check.click();
  if (!hasRepKey) return typeInto(repsField, reps).then(() => press(page, 'Done'));
  if (!hasWeightKey) await press(page, 'Next');
  await repKey.click();
  if (await shown(page, 'tap again for a record').isVisible()) await repKey.click();
}

test('logging a workout by the dock takes the taps that the replay counts', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  await uploadTraining(lifter, [pastWorkout(LAST_TIME)]);
  const page = await openApp(lifter, { now: Date.now() });
  await press(page, 'Start next: Push');
  await button(page, 'Open keypad').waitFor();
  const taps = await countTaps(page);
  for (const [id, sets] of Object.entries(TODAY)) {
    const card = exerciseCard(page, builtInExercise(id).name);
    for (const [index, lift] of sets.entries()) {
      await logTheShortestWay(page, card, index + 1, lift);
      await expect(button(card, `Check set ${index + 1}`)).toHaveAttribute('aria-pressed', 'true');
      await page.clock.fastForward(MINUTE);
    }
  }
  expect(await taps()).toBe(replayHistory([...asHistory('1', LAST_TIME), ...asHistory('2', TODAY)]).taps);

  await finishWorkout(page);
  const liftsOnServer = async () =>
    (await accountOnServer(lifter.api)).workouts.map(({ sets }) =>
      sets.map((set) => [set.weightKg, set.reps]),
    );
  await expect.poll(liftsOnServer).toContainEqual(Object.values(TODAY).flat());
});

test('a bounced tap logs one set, no key moves, and the set can be unchecked in one tap', async ({
  openApp,
  newLifter,
}) => {
  const lifter = await newLifter();
  await uploadTraining(lifter, [pastWorkout(LAST_TIME)]);
  const page = await openApp(lifter, { now: Date.now() });
  await press(page, 'Start next: Push');
  const key = button(page, 'Log 8 reps');
  const place = await key.boundingBox();
  await page.clock.pauseAt(Date.now() + MINUTE);
  await key.dblclick();
  await page.clock.resume();
  await expect(shown(page, '1 of 6 sets')).toBeVisible();
  await expect(button(page, 'Allow')).toBeVisible();
  expect(await key.boundingBox()).toEqual(place);

  await press(page, 'Uncheck last set');
  await expect(shown(page, '0 of 6 sets')).toBeVisible();
  await expect(restTimer(page)).toBeHidden();

  await press(page, 'Weight 82.5 kg');
  const bench = exerciseCard(page, 'Bench Press');
  await expect(button(bench, /weight$/)).toHaveText(['82.5', '82.5', '82.5']);
  await button(bench, 'Last time 80 × 8').last().click();
  await expect(button(bench, /weight$/)).toHaveText(['82.5', '82.5', '80']);

  await press(page, 'Fold dock', '+15 seconds', 'Start rest');
  await expect(key).toBeHidden();
  await expect(bench).toContainText('Rest 1:45');
  await page.clock.fastForward(2 * MINUTE);
  await expect(restTimer(page)).toHaveText(/^\+0:/);

  await press(page, 'Finish', 'Discard');
  await expect(button(page, 'Start workout')).toBeVisible();
});
