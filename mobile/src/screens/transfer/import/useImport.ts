import { stageOf, type Pace } from '@rackmates/core/import/pace';
import {
  NO_CHOICES,
  planImport,
  type Choices,
  type ImportPlan,
} from '@rackmates/core/import/plan/planImport';
import { UnreadableExport, type ExportFile } from '@rackmates/core/import/read/exportFile';
import { checkFileSize } from '@rackmates/core/import/read/fileSize';
import { readExport, type Answers, type Question } from '@rackmates/core/import/read/readExport';
import { useState } from 'react';
import { reasonFor } from '../../../api/ApiError';
import { useServices } from '../../../hooks/useServices';
import type { PickedFile } from '../../../services/files/files';
import { useAppDispatch } from '../../../store/hooks';
import { carryOutImport, loadHoldings } from '../../../store/transfer/importing';
import { usePacedJob } from '../usePacedJob';

const STOPPED = 'The import stopped. What came in is kept: choose the same file to bring in the rest.';

interface Opened {
  picked: PickedFile;
  answers: Answers;
}

export interface Preview extends Opened {
  file: ExportFile;
  choices: Choices;
  plan: ImportPlan;
}

type Step =
  | { at: 'start'; problem?: string }
  | ({ at: 'question'; question: Question } & Opened)
  | ({ at: 'preview' } & Preview)
  /** `prs` is known once it is all stored. */
  | { at: 'storing'; plan: ImportPlan; prs?: number };

function cannotOpen(): never {
  throw new UnreadableExport('That file could not be opened as text. Choose a CSV file saved as UTF-8.');
}

export function useImport() {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const [step, setStep] = useState<Step>({ at: 'start' });
  const fail = (error: unknown) =>
    setStep({ at: 'start', problem: error instanceof UnreadableExport ? error.message : reasonFor(error) });
  const { running, run, stop } = usePacedJob(fail);

  async function showPreview(preview: Omit<Preview, 'plan'>, pace: Pace) {
    const plan = await planImport(preview.file, await dispatch(loadHoldings()), preview.choices, pace);
    await pace(1);
    setStep({ ...preview, at: 'preview', plan });
  }

  const read = ({ picked, answers }: Opened) =>
    run('Reading your file', async (pace) => {
      checkFileSize(picked.bytes);
      const file = await readExport(await picked.text().catch(cannotOpen), answers, stageOf(pace, 0, 0.7));
      if ('about' in file) return setStep({ at: 'question', picked, answers, question: file });
      await showPreview({ picked, answers, file, choices: NO_CHOICES }, stageOf(pace, 0.7, 1));
    });

  return {
    step,
    running,
    read,
    chooseFile: () =>
      files
        .pick()
        .catch(cannotOpen)
        .then((picked) => picked && read({ picked, answers: {} }), fail),
    revise: (preview: Preview) => run('Checking your lifts', (pace) => showPreview(preview, pace)),
    confirm: (plan: ImportPlan, confirmedRows: number[]) =>
      run('Importing', async (pace) => {
        setStep({ at: 'storing', plan });
        setStep({ at: 'storing', plan, prs: await dispatch(carryOutImport(plan, confirmedRows, pace)) });
      }),
    startOver: () => {
      stop();
      setStep({ at: 'start', problem: step.at === 'storing' ? STOPPED : undefined });
    },
  };
}
