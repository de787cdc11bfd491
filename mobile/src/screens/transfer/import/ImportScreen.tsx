import { usePreventRemove } from '@react-navigation/native';
import { JobProgress } from '../JobProgress';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { StartStep } from './StartStep';
import { StoringStep } from './StoringStep';
import { useImport } from './useImport';

export function ImportScreen() {
  const { step, running, read, chooseFile, revise, confirm, startOver } = useImport();
  const progress = running && <JobProgress job={running} onStop={startOver} />;
  // Back steps to the start, which also says so when that stops an import part-way.
  usePreventRemove(step.at === 'storing' ? step.prs === undefined : step.at !== 'start', startOver);

  switch (step.at) {
    case 'start':
      return <StartStep problem={step.problem} progress={progress} onChoose={chooseFile} />;
    case 'question':
      return (
        <QuestionStep
          key={step.answers.dates?.length}
          question={step.question}
          answers={step.answers}
          progress={progress}
          onAnswer={(answers) => read({ ...step, answers })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step}
          progress={progress}
          onChangeUnit={() => read({ ...step, answers: { dates: step.answers.dates } })}
          onRevise={(changes) => revise({ ...step, choices: { ...step.choices, ...changes } })}
          onConfirm={(confirmedRows) => confirm(step.plan, confirmedRows)}
        />
      );
    case 'storing':
      return <StoringStep plan={step.plan} prs={step.prs} progress={progress} />;
  }
}
