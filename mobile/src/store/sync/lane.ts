import { SECOND } from '@rackmates/core/time/spans';
import { ApiError } from '../../api/ApiError';

const FIRST_BACKOFF_MS = SECOND;
const LONGEST_BACKOFF_MS = 30 * SECOND;

/** Half of the wait is random, so that phones that lost the server together do not return together. */
function backoffMs(failures: number) {
  const ceiling = Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failures - 1));
  return (ceiling * (1 + Math.random())) / 2;
}

interface Lane {
  /** Runs after this delay instead of waiting out a backoff, unless the server asked for the wait. */
  wake: (delayMs: number) => void;
  stop: () => void;
}

/** Repeats `step`, one at a time, until it reports that it found nothing to do. Backs off while it fails. */
export function createLane(step: () => Promise<boolean>): Lane {
  let phase: 'idle' | 'due' | 'running' | 'toldToWait' | 'stopped' = 'idle';
  let wasWokenMeanwhile = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runIn(delayMs: number, meanwhile: typeof phase) {
    if (phase === 'stopped') return;
    clearTimeout(timer);
    timer = setTimeout(() => void run(), delayMs);
    phase = meanwhile;
  }

  async function run() {
    phase = 'running';
    wasWokenMeanwhile = false;
    try {
      const didWork = await step();
      failures = 0;
      if (didWork || wasWokenMeanwhile) runIn(0, 'due');
      else if (phase === 'running') phase = 'idle';
    } catch (error) {
      failures += 1;
      const askedMs = error instanceof ApiError ? (error.refusal.retryAfterSeconds ?? 0) * SECOND : 0;
      runIn(askedMs + backoffMs(wasWokenMeanwhile ? 1 : failures), askedMs > 0 ? 'toldToWait' : 'idle');
    }
  }

  return {
    wake(delayMs) {
      if (phase === 'running') wasWokenMeanwhile = true;
      if (phase === 'idle') runIn(delayMs, 'due');
    },
    stop() {
      clearTimeout(timer);
      phase = 'stopped';
    },
  };
}
