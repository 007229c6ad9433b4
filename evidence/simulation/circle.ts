import type { RouteName } from '@wallet/contract';
import type { RouteRequest } from '@wallet/testkit/route-client';

import { Dice } from '../dice';
import type { Allowance } from './model/allowance';
import type { Card } from './model/card';
import { Person, type Bars } from './model/person';
import type { Basket, Shown, Terms } from './model/sale';
import type { Topup } from './model/topup';
import { Referee, type Reply, type Tally } from './referee';
import type { Stage } from './stage';

export const PIN = '281937';
export const WRONG_PIN = '905172';
const MISTYPED_ONE_IN = 40;

const FIRST_SUBSCRIBER = 10_000_000;
const NUMBERS_A_CIRCLE = 50_000;
const RECENT_ITEMS = 6;

/** A few people who deal only with each other, so that circles can act at once and still replay. */
export class Circle {
  readonly dice: Dice;
  readonly referee: Referee;
  people: Person[] = [];
  readonly cards: Card[] = [];
  readonly topups: Topup[] = [];
  readonly splits: { id: string; owner: Person; cards: Card[] }[] = [];
  readonly payCodes: (Shown & { code: string; owner: Person })[] = [];
  readonly bills: (Shown & { id: string; basket: Basket; terms: Terms })[] = [];
  /** Only one, since two that are due at the same 09:00 may run in either order. */
  allowance?: Allowance;
  #numbersUsed = 0;

  constructor(
    readonly number: number,
    readonly stage: Stage,
    seed: string,
    tally: Tally
  ) {
    this.dice = new Dice(`${seed} circle ${number}`);
    this.referee = new Referee(stage, this.dice, tally);
  }

  get nowMs(): number {
    return this.stage.nowMs;
  }

  get members(): Person[] {
    return this.people.filter(({ standing }) => standing === 'member');
  }

  get strangers(): Person[] {
    return this.people.filter(({ standing }) => standing === 'stranger');
  }

  addStranger(phone = this.#freshPhone()): Person {
    const stranger = new Person(phone);
    this.people.push(stranger);
    return stranger;
  }

  remove(person: Person): void {
    this.people = this.people.filter((other) => other !== person);
  }

  oneIn(odds: number): boolean {
    return this.dice.between(1, odds) === 1;
  }

  /** A member, and up to `most` others. */
  pickParty(most: number, among = this.people): [Person, Person, ...Person[]] {
    const first = this.dice.pick(this.members);
    const second = this.dice.pick(among.filter((person) => person !== first));
    const rest = among.filter((person) => person !== first && person !== second);
    return [first, second, ...rest.slice(0, this.dice.between(0, most - 1))];
  }

  /** Mostly one that is still open, and otherwise a recent one in whatever state. */
  pickItem<Item>(items: Item[], isOpen: (item: Item) => boolean): Item | undefined {
    const choices = this.oneIn(6) ? items.slice(-RECENT_ITEMS) : items.filter(isOpen);
    return choices.length > 0 ? this.dice.pick(choices) : undefined;
  }

  /** An amount in a range, which is often right at one of the edges or one won past it. */
  pickAmount(min: number, max: number, edges: number[]): number {
    const { dice } = this;
    const atAnEdge = () => dice.pick([...edges, min - 1, max]) + dice.between(0, 1);
    const usual = () => dice.pick([10_000, 50_000]);
    const small = () => dice.between(min, max / 10);
    const any = () => dice.between(min, max);
    return Math.max(min, Math.min(max, dice.pick([atAnEdge, usual, small, any])()));
  }

  typePin(): string {
    return this.oneIn(MISTYPED_ONE_IN) ? WRONG_PIN : PIN;
  }

  /** A member's own act, which a lock or a wrong PIN stops before any of the bars. */
  act<Name extends RouteName>(
    name: Name,
    as: Person,
    asked: RouteRequest<Name>,
    bars: Bars = {}
  ): Promise<Reply<Name> | undefined> {
    const { pin } = (asked.body ?? {}) as { pin?: string };
    const stopped = as.passGate(pin === undefined ? undefined : pin === PIN);
    return this.referee.try(name, { ...asked, as }, stopped ?? bars);
  }

  /** Does in the model all that falls due up to an instant, in order. */
  passTimeTo(instantMs: number): void {
    while (this.allowance?.isActive && this.allowance.dueAtMs <= instantMs) {
      this.#expireBy(this.allowance.dueAtMs);
      const card = this.allowance.run();
      if (card) this.cards.push(card);
    }
    this.#expireBy(instantMs);
  }

  #expireBy(instantMs: number): void {
    for (const waiting of [...this.cards, ...this.topups]) waiting.expireBy(instantMs);
  }

  #freshPhone(): string {
    return `+8210${FIRST_SUBSCRIBER + this.number * NUMBERS_A_CIRCLE + this.#numbersUsed++}`;
  }
}

/** Resolves with `false` if the circle has nothing to do it to, and then it does not count. */
export type Action = (circle: Circle) => Promise<false | void>;
