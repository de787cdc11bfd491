import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@rackmates/core/time/spans';
import type { FastifyBaseLogger } from 'fastify';

/** Every server process runs every job, so a job must be safe beside a copy of itself. */
export interface Job {
  name: string;
  everyMs: number;
  run: () => Promise<unknown>;
}

async function repeat({ name, everyMs, run }: Job, signal: AbortSignal, log: FastifyBaseLogger) {
  const rested = (ms: number) => sleep(ms, true, { signal }).catch(() => false);
  // An early first run, so that frequent restarts cannot starve a job; a random one, so that processes spread out.
  for (let pause = Math.random() * Math.min(everyMs, MINUTE); await rested(pause); pause = everyMs) {
    await run().catch((error: unknown) => log.error({ err: error, job: name }, 'a job failed'));
  }
}

/** Returns a function that stops the jobs and waits for those that are running. */
export function scheduleJobs(jobs: Job[], log: FastifyBaseLogger): () => Promise<void> {
  const loops = jobs.map((job) => {
    const stopper = new AbortController();
    return { stopper, ended: repeat(job, stopper.signal, log) };
  });
  return async () => {
    for (const { stopper } of loops) stopper.abort();
    await Promise.all(loops.map(({ ended }) => ended));
  };
}
