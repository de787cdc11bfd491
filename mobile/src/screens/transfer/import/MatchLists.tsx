import { MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import type { NameMatch } from '@rackmates/core/import/plan/matchExercises';
import { clip } from '@rackmates/core/import/text';
import { ExerciseMark } from '../../../components/exercises/ExerciseMark';
import { ListRow, useMenu } from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { usePickExercises } from '../../../hooks/exercises/usePickExercises';
import { FoldedList } from './FoldedList';

const LONGEST_NAME_SHOWN = 80;

interface MatchListsProps {
  matches: NameMatch[];
  onChange: (written: string, exerciseId: string) => unknown;
}

export function MatchLists({ matches, onChange }: MatchListsProps) {
  const pick = usePickExercises();
  const showMenu = useMenu();

  function renderRow({ written, sets, exercise, asWritten, isNew }: NameMatch) {
    const inFile = clip(written.name, LONGEST_NAME_SHOWN);
    async function chooseAnother() {
      const [id] = await pick({ single: true });
      if (id) onChange(written.name, id);
    }
    const offerBoth = () =>
      showMenu({
        title: inFile,
        subtitle: `Matched to ${exercise.name}`,
        items: [
          { label: 'Choose another exercise', icon: 'swap-horizontal', onPress: chooseAnother },
          {
            label: 'Keep its own name',
            icon: 'bookmark',
            onPress: () => onChange(written.name, asWritten.id),
          },
        ],
      });
    return (
      <ListRow
        key={written.name}
        label={isNew ? `Match ${inFile}` : `${inFile}, matched to ${exercise.name}`}
        title={exercise.name}
        subtitle={`${isNew ? MUSCLE_LABELS[exercise.primaryMuscle] : inFile} · ${formatCount(sets, 'set')}`}
        leading={<ExerciseMark exercise={exercise} />}
        onPress={exercise.name === asWritten.name ? chooseAnother : offerBoth}
      />
    );
  }

  const unmatched = matches.filter(({ isNew }) => isNew);
  const matched = matches.filter(({ isNew }) => !isNew);
  return (
    <>
      <FoldedList
        title="No match"
        detail={formatCount(unmatched.length, 'name')}
        explanation="These keep their names in your history, outside the limit on custom exercises. Tap one to match it."
        items={unmatched}
        renderRow={renderRow}
      />
      <FoldedList
        title="Matched"
        detail={formatCount(matched.length, 'name')}
        items={matched}
        renderRow={renderRow}
      />
    </>
  );
}
