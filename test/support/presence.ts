import { randomUUID } from 'node:crypto';
import type { Heartbeat } from '@rackmates/core/crew/contract';
import type { DevServer } from '@rackmates/dev/server/devServer';
import type { SignedUp } from '@rackmates/dev/server/signUp';
import { sendHeartbeat } from '@rackmates/mobile/src/api/crew';
import { connectSocket } from './connectSocket';

/** Sends a heartbeat, and gives a cheer for its workout. */
export async function beat(lifter: SignedUp, heartbeat: Partial<Heartbeat> = {}) {
  const sent = { workoutId: randomUUID(), elapsedMs: 0, exerciseName: 'Squat', lastPr: null, ...heartbeat };
  await sendHeartbeat(lifter.api, sent);
  return { toUserId: lifter.me.id, workoutId: sent.workoutId, emoji: '🔥' as const };
}

/** Gives a function that reads all the payloads of one event that `server` has sent to the lifter so far. */
export async function overhear(server: DevServer, lifter: SignedUp, connectedTo = server) {
  const socket = await connectSocket(connectedTo, lifter.token);
  const heard = [];
  socket.onAny((name, payload) => heard.push({ name, payload }));
  return async (eventName: string) => {
    // Events are delivered in order, so all earlier events have arrived once the marker has.
    const marker = new Promise((resolve) => socket.once('test:marker', resolve));
    server.context.realtime.emit([lifter.me.id], 'test:marker', {});
    await marker;
    return heard.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  };
}
