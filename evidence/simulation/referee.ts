import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { routes, type ReplyOf, type Route, type RouteName } from '@wallet/contract';
import type { RouteRequest } from '@wallet/testkit/route-client';

import type { Dice } from '../dice';
import { outcomeOf, type Answer } from '../requests/client';
import { codesOf, type Bars } from './model/person';
import type { Stage } from './stage';

const SENT_TWICE_ONE_IN = 25;
const EXCHANGES_KEPT = 30;

export type Reply<Name extends RouteName> = ReplyOf<(typeof routes)[Name]>;

/** How often each route, or act of an operator, ended in each way. */
export type Tally = Record<string, Record<string, number>>;

interface Exchange {
  name: RouteName;
  request: RouteRequest;
  answer: Answer;
}

/** A till's reference does for it what a request id does for a member. */
const actsOnce = ({ requestId, access }: Route) => Boolean(requestId) || access === 'till';

/** Sends one circle's requests, and fails on any answer that the model rules out. */
export class Referee {
  /** The latest requests that may be repeated, oldest first. */
  readonly repeatable: Exchange[] = [];

  constructor(
    private readonly stage: Stage,
    private readonly dice: Dice,
    private readonly tally: Tally
  ) {}

  /** Resolves with the reply, or with nothing after a refusal that the bars call for. */
  async try<Name extends RouteName>(
    name: Name,
    asked: RouteRequest<Name>,
    bars: Bars
  ): Promise<Reply<Name> | undefined> {
    const answer = await (actsOnce(routes[name])
      ? this.#sendRepeatably(name, { ...asked, requestId: randomUUID() })
      : this.stage.send(name, asked));
    return this.#judge(name, asked, answer, bars) ? (answer.body as Reply<Name>) : undefined;
  }

  /** For a request that nothing bars. It throws no dice. */
  async call<Name extends RouteName>(name: Name, asked: RouteRequest<Name>) {
    const answer = await this.stage.send(name, asked);
    this.#judge(name, asked, answer, {});
    return answer.body as Reply<Name>;
  }

  /** Whatever has happened since, it must get its first answer. */
  async repeat({ name, request, answer }: Exchange): Promise<void> {
    assert.deepEqual(await this.stage.send(name, request), answer, `${name} was answered anew`);
    this.#count('a repeat', outcomeOf(answer));
  }

  /** Posts a form of the back office, and resolves with whether it acted. */
  async operate(act: string, id: string, isAllowed: boolean, fields?: Record<string, string>) {
    const { status } = await (await this.stage.operatorOnShift()).submit(act, id, fields);
    const isAsModelled = isAllowed ? status === 303 : status >= 400 && status < 500;
    assert(isAsModelled, `${act} should ${isAllowed ? 'act' : 'be refused'}, and got ${status}`);
    this.#count(act, isAllowed ? 'done' : 'refused');
    return isAllowed;
  }

  async #sendRepeatably<Name extends RouteName>(name: Name, request: RouteRequest<Name>) {
    const send = () => this.stage.send(name, request);
    const isSentTwice = this.dice.between(1, SENT_TWICE_ONE_IN) === 1;
    const [answer, twin] = await Promise.all([send(), isSentTwice && send()]);
    if (twin) assert.deepEqual(twin, answer, `${name}, sent twice at once, got two answers`);
    this.repeatable.push({ name, request: request as RouteRequest, answer });
    if (this.repeatable.length > EXCHANGES_KEPT) this.repeatable.shift();
    return answer;
  }

  #judge(name: RouteName, { body }: { body?: unknown }, answer: Answer, bars: Bars): boolean {
    const [outcome, barred] = [outcomeOf(answer), codesOf(bars)];
    const allowed = barred.length > 0 ? barred : ['done'];
    if (!allowed.includes(outcome)) {
      assert.fail(
        `${name} should be ${allowed.join(' or ')}, and was ${outcome}\n` +
          `Sent: ${JSON.stringify(body)}\nGot: ${JSON.stringify(answer.body)}`
      );
    }
    this.#count(name, outcome);
    return outcome === 'done';
  }

  #count(name: string, outcome: string): void {
    const outcomes = (this.tally[name] ??= {});
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  }
}

/** Fails unless a reply has the values that the model gives, whatever else it has. */
export function expectFields<Found extends object>(
  what: string,
  found: Found,
  expected: Partial<Record<keyof Found, unknown>>
): void {
  for (const [field, value] of Object.entries(expected)) {
    const actual = found[field as keyof Found];
    if (actual !== value) assert.fail(`${what} should have ${field} ${value}, and has ${actual}`);
  }
}
