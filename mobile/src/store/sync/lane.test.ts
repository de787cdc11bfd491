import { MINUTE, SECOND } from '@rackmates/core/time/spans';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../../api/ApiError';
import { createLane } from './lane';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function failingLane(error = new Error('No reply')) {
  const triedAt: number[] = [];
  const lane = createLane(() => {
    triedAt.push(Date.now());
    return Promise.reject(error);
  });
  lane.wake(0);
  return { lane, triedAt };
}

test('waits double up to half a minute, and differ between phones', async () => {
  const [{ triedAt }, other] = [failingLane(), failingLane()];
  await vi.advanceTimersByTimeAsync(2 * MINUTE);
  [1, 2, 4, 8, 16, 30, 30].forEach((seconds, place) => {
    const wait = Number(triedAt[place + 1]) - Number(triedAt[place]);
    expect(wait).toBeGreaterThanOrEqual((seconds * SECOND) / 2);
    expect(wait).toBeLessThanOrEqual(seconds * SECOND);
  });
  expect(triedAt).not.toEqual(other.triedAt);
});

test('waking cuts a backoff short, but not a wait that the server asked for', async () => {
  const backingOff = failingLane();
  const limited = failingLane(new ApiError(429, { code: 'limit', message: 'Wait', retryAfterSeconds: 90 }));
  await vi.advanceTimersByTimeAsync(MINUTE);
  backingOff.lane.wake(0);
  limited.lane.wake(0);
  await vi.advanceTimersByTimeAsync(35 * SECOND);
  expect(backingOff.triedAt).toContain(MINUTE);
  expect(limited.triedAt).toHaveLength(2);
  expect(limited.triedAt[1]).toBeGreaterThan(90 * SECOND);
});

test('work that arrives during a step is not left waiting', async () => {
  const step = vi.fn(() => new Promise<boolean>((resolve) => setTimeout(resolve, SECOND, false)));
  const lane = createLane(step);
  lane.wake(0);
  await vi.advanceTimersByTimeAsync(SECOND / 2);
  lane.wake(0);
  expect(step).toHaveBeenCalledTimes(1);
  await vi.runAllTimersAsync();
  expect(step).toHaveBeenCalledTimes(2);
});

test('a stopped lane tries nothing more', async () => {
  const { lane, triedAt } = failingLane();
  await vi.advanceTimersByTimeAsync(0);
  lane.stop();
  lane.wake(0);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(triedAt).toEqual([0]);
});
