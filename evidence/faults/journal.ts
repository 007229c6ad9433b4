import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ReplyOf, RouteName, routes, TransactionType } from '@wallet/contract';
import type { RouteAnswer, RouteClient, RouteRequest } from '@wallet/testkit';

import type { Dice } from '../dice';

const RETRY_DELAY_MS = 200;
const MAX_TRIES = 600;

/** What an action leaves behind: a line in a member's History, or a message that they sent. */
export type Trace =
  | { memberId: string; type: TransactionType; amount: number }
  | { memberId: string; text: string | null };

export type Answer = Pick<RouteAnswer, 'status' | 'body'>;

export interface Action<Name extends RouteName = RouteName> {
  route: Name;
  request: RouteRequest<Name>;
  /** What it must have left if it was done, and only then. */
  traces(reply: ReplyOf<(typeof routes)[Name]>): Trace[];
  /** Whether the caller keeps asking until there is an answer, as a till does. */
  insists?: boolean;
}

export interface Entry extends Action {
  requestId: string;
  tries: number;
  /** Absent when the caller never learnt what happened. */
  answer?: Answer;
}

/** Sends actions to any node as their callers would, and writes down what each caller was told. */
export class Journal {
  readonly entries: Entry[] = [];
  acknowledged = 0;

  constructor(
    private readonly nodes: RouteClient[],
    private readonly dice: Dice
  ) {}

  /** Resolves with the reply, if the action was acknowledged. */
  async perform<Name extends RouteName>(action: Action<Name>) {
    const entry: Entry = { ...(action as unknown as Action), requestId: randomUUID(), tries: 0 };
    this.entries.push(entry);
    const insists = action.insists ?? this.dice.pick([true, false]);
    do {
      if (++entry.tries > MAX_TRIES) throw new Error('The nodes stopped answering');
      entry.answer = await this.#send(entry);
      if (!entry.answer) await sleep(RETRY_DELAY_MS);
    } while (!entry.answer && insists);

    if (entry.answer?.status !== 200) return undefined;
    this.acknowledged++;
    return entry.answer.body as ReplyOf<(typeof routes)[Name]>;
  }

  /** A lost connection or a 503 is no answer. Any other failure is a fault of the wallet's. */
  async #send({ route, request, requestId }: Entry): Promise<Answer | undefined> {
    const node = this.dice.pick(this.nodes);
    try {
      const { status, body } = await node.send(route, { ...request, requestId });
      return status === 503 ? undefined : { status, body };
    } catch (error) {
      if (!(error instanceof TypeError && error.cause)) throw error;
    }
  }
}
