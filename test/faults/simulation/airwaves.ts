import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { refusedRequest } from '../../memoryRoutes/router';
import type { Network } from '../../support/networks';

interface Flight {
  request: InternalAxiosRequestConfig;
  send: () => Promise<AxiosResponse>;
  answer: (reply: AxiosResponse) => void;
  fail: (error: Error) => void;
}

const itemIdsIn = ({ request }: Flight): string[] =>
  request.data ? JSON.parse(request.data).items.map(({ id }: { id: string }) => id) : [];

const takeFrom = <Item>(items: Item[], dice: number) => items.splice(dice % items.length, 1)[0];

/** Holds every request and reply until the schedule says what becomes of it. */
export function createAirwaves() {
  const flights: Flight[] = [];
  const slowReplies: (() => void)[] = [];
  const lateRequests: Flight[] = [];
  const mayHaveArrived = new Set<string>();

  const noteArrival = (flight: Flight) => itemIdsIn(flight).forEach((id) => mayHaveArrived.add(id));
  const timeOut = (flight: Flight) => flight.fail(new Error('No reply'));
  const refuse = (status: number) => (flight: Flight) =>
    flight.fail(refusedRequest(flight.request, status, { code: 'simulated', message: 'Refused' }));

  function arrive(flight: Flight) {
    noteArrival(flight);
    return flight.send();
  }

  function arriveLater(flight: Flight) {
    noteArrival(flight);
    lateRequests.push(flight);
  }

  const deliver = async (flight: Flight) => flight.answer(await arrive(flight));

  const fates = {
    deliver,
    drop: timeOut,
    loseReply: (flight: Flight) => arrive(flight).then(() => timeOut(flight)),
    delayReply: (flight: Flight) =>
      arrive(flight).then((reply) => slowReplies.push(() => flight.answer(reply))),
    delayRequest: (flight: Flight) => [arriveLater, timeOut].forEach((act) => act(flight)),
    repeat: (flight: Flight) => deliver(flight).then(() => arriveLater(flight)),
    answer401: refuse(401),
    answer429: refuse(429),
    answer503: refuse(503),
    answer502AfterApplying: (flight: Flight) => arrive(flight).then(() => refuse(502)(flight)),
    // A server that has applied an item does not go on to refuse it.
    answer400: (flight: Flight) =>
      refuse(itemIdsIn(flight).some((id) => mayHaveArrived.has(id)) ? 408 : 400)(flight),
    answerFromCaptivePortal: ({ answer, request }: Flight) =>
      answer({ status: 200, statusText: '', headers: {}, config: request, data: '<h1>Gym Wi-Fi</h1>' }),
  };

  const network: Network = (send, request) =>
    new Promise((answer, fail) => flights.push({ request, send, answer, fail }));

  return {
    network,
    async decide(fate: keyof typeof fates, dice: number) {
      const flight = takeFrom(flights, dice);
      if (flight) await fates[fate](flight);
    },
    landSlowReply: (dice: number) => takeFrom(slowReplies, dice)?.(),
    landLateRequest: (dice: number) => takeFrom(lateRequests, dice)?.send(),
  };
}

export type Airwaves = ReturnType<typeof createAirwaves>;
