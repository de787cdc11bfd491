import { readFile } from 'node:fs/promises';
import { createApiClient } from '@rackmates/mobile/src/api/client';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectSocket } from '../../support/connectSocket';
import { overhear } from '../../support/presence';
import { startTestServer, type TestServer } from '../../support/testServer';
import { EVERYONE, leaksTo, setScene, SIGNED_IN, type Scene } from './scene';
import { EVENTS, REQUESTS } from './table';

const EVENT_DECLARATIONS = ['realtime', 'rivalries'].map(
  (area) => new URL(`../../../core/src/${area}/events.ts`, import.meta.url),
);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function overHttp(name: string, token: string | undefined, scene: Scene, { params, query, body }) {
  const { owner, post, workout, commentId, rivalryId } = scene;
  const ids = {
    handle: owner.me.handle,
    userId: owner.me.id,
    postId: post.id,
    imageKey: post.imageKey,
    workoutId: workout.id,
    commentId,
    rivalryId,
    ...params,
  };
  const [method, path] = name.split(' ');
  const url = path.replace(/:(\w+)/g, (_, key) => ids[key]);
  const { http } = createApiClient({ baseUrl: server.url, token });
  const headers = body ? {} : { 'Content-Type': false };
  const { status, data } = await http.request({
    method,
    url,
    headers,
    params: query,
    data: body,
    validateStatus: (code) => code < 500,
  });
  if (!token && status >= 400) expect(status).toBe(401);
  return { isAccepted: status < 400, reply: data };
}

async function overSocket(name: string, token: string | undefined, _scene: Scene, { body }) {
  const socket = await connectSocket(server, token).catch(() => null);
  const refusal = await socket?.emitWithAck(name, body);
  return { isAccepted: refusal === null, reply: refusal };
}

test('the table has every route and every socket event, and nothing else', async () => {
  const routes = server.routes
    .filter(({ url }) => !url.startsWith('/dev/') && url !== '*')
    .map(({ method, url }) => `${method} ${url}`);
  // What the server sends is declared only as a type.
  const declarations = await Promise.all(EVENT_DECLARATIONS.map((file) => readFile(file, 'utf8')));
  const events = declarations.join().match(/(?<=')\w+:\w+(?=')/g);
  expect(new Set([...REQUESTS, ...EVENTS].map(([name]) => name))).toEqual(
    new Set([...routes, ...server.socketEvents, ...events]),
  );
});

describe('requests', () => {
  let kept: Scene | undefined;

  test.for(REQUESTS)('%s lets through %j', async ([name, allowed, { send, gotAtIt, wrecksScene } = {}]) => {
    const scene = kept ?? (await setScene(server));
    kept = wrecksScene ? undefined : scene;
    const deliver = name.includes(' ') ? overHttp : overSocket;
    const through = new Set();
    for (const role of EVERYONE) {
      const caller = scene.people[role];
      const { isAccepted, reply } = await deliver(
        name,
        caller?.token,
        scene,
        (await send?.(scene, caller)) ?? {},
      );
      expect(leaksTo(role, scene, reply), `leaked to ${role}`).toEqual([]);
      if (isAccepted && (!gotAtIt || (await gotAtIt(reply, scene)))) through.add(role);
    }
    expect(through).toEqual(new Set(allowed));
  });
});

describe('events', () => {
  let scene: Scene;
  let listeners;
  beforeAll(async () => {
    scene = await setScene(server);
    listeners = await Promise.all(SIGNED_IN.map((role) => overhear(server, scene.people[role])));
  });

  test.for(EVENTS)('%s is heard by %j', async ([name, hearers, cause]) => {
    const heardSoFar = () => Promise.all(listeners.map((heard) => heard(name)));
    const before = await heardSoFar();
    await cause(scene);
    const news = (await heardSoFar()).map((all, index) =>
      all.slice(before[index].length).filter(({ rivalryId }) => rivalryId !== 'marker'),
    );
    expect(SIGNED_IN.flatMap((role, index) => leaksTo(role, scene, news[index]))).toEqual([]);
    expect(new Set(SIGNED_IN.filter((_, index) => news[index].length > 0))).toEqual(new Set(hearers));
  });
});
