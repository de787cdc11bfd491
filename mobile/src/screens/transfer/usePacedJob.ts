import type { Pace } from '@rackmates/core/import/pace';
import { useEffect, useRef, useState } from 'react';

/** How long a job may hold the thread before taps and frames get their turn. */
const SLICE_MS = 24;

export interface RunningJob {
  title: string;
  fraction: number;
}

/** Runs one long job at a time, in slices. Stopping it, or leaving the screen, ends it at its next slice. */
export function usePacedJob(onFailure: (error: unknown) => void) {
  const [running, setRunning] = useState<RunningJob | null>(null);
  const current = useRef<symbol>(null);
  useEffect(
    () => () => {
      current.current = null;
    },
    [],
  );

  function stop() {
    current.current = null;
    setRunning(null);
  }

  async function run(title: string, job: (pace: Pace) => Promise<void>) {
    if (current.current) return;
    const turn = (current.current = Symbol(title));
    let sliceStart = -Infinity;
    const pace: Pace = async (fraction) => {
      if (current.current === turn && performance.now() - sliceStart > SLICE_MS) {
        setRunning({ title, fraction });
        await new Promise((resume) => setTimeout(resume, 0, null));
        sliceStart = performance.now();
      }
      if (current.current !== turn) throw new Error('The job was stopped');
    };
    try {
      await pace(0);
      await job(pace);
    } catch (error) {
      if (current.current === turn) onFailure(error);
    }
    if (current.current === turn) stop();
  }

  return { running, run, stop };
}
