import {
  dayAfter,
  seoulDate,
  startOfSeoulDate,
  type CardAct,
  type List,
  type RouteName,
} from '@wallet/contract';
import {
  balanceOf,
  join,
  readAll,
  topUp,
  useWorld,
  type Joiner,
  type RouteRequest,
  type TestMember,
} from '@wallet/testkit';
import { beforeAll, expect } from 'vitest';

import type { Member, Step } from '../ledger';

type InThread = { threadId: string };
/** A person, or any message of a thread. */
type To = { phone: string } | InThread;

const addressOf = (to: To) => ('threadId' in to ? { threadId: to.threadId } : { phone: to.phone });
const inThread = (as: TestMember, { threadId }: InThread, more?: object) => ({
  as,
  params: { id: threadId },
  ...more,
});

const IMBALANCES = `
  with held as (select sender_id, amount from messages where kind = 'money' and money_status = 'pending')
  select 'wallet' as fault from wallets where
    balance <> (select coalesce(sum(change), 0) from entries where account = 'wallet:' || member_id)
    or reserved <> (select coalesce(sum(amount), 0) from held where sender_id = member_id)
  union all select 'holds' where (select coalesce(sum(amount), 0) from held)
    <> (select coalesce(sum(change), 0) from entries where account = 'holds')
  union all select 'settled twice' from entries where kind in ('transfer', 'claim', 'refund')
    group by cause_id having count(*) <> 2`;

/** A world, and short ways to chat and send in it. */
export function useChat() {
  const world = useWorld();
  // No test is then cut in two by midnight.
  beforeAll(async () => void (await advanceToNext(1)));

  /** Expects success. Its `refused` expects a refusal, and its `tried` takes either. */
  const action = <Given extends unknown[]>(describe: (...given: Given) => [RouteName, object]) =>
    Object.assign((...given: Given) => world.call(...describe(...given)), {
      refused: (...given: Given) => world.refusal(...describe(...given)),
      tried: (...given: Given) => world.send(...describe(...given)),
    });

  const newCard = (route: RouteName) =>
    action((as: TestMember, to: To, amount: number, more: { requestId?: string } = {}) => {
      const { requestId, ...fields } = more;
      return [
        route,
        { as, requestId, body: { to: addressOf(to), amount, pin: as.pin, ...fields } },
      ];
    });

  const listAll = (route: RouteName, request: RouteRequest) =>
    readAll((query) => world.call(route, { ...request, query }) as Promise<List<unknown>>);

  /** Moves the clock to an hour of the next Seoul date, and returns that date. */
  async function advanceToNext(hour: number) {
    const now = await world.sandbox.now();
    const date = dayAfter(seoulDate(now));
    const untilMidnightMs = startOfSeoulDate(date).getTime() - now.getTime();
    await world.sandbox.advance(Math.ceil(untilMidnightMs / 1000) + hour * 3600);
    return date;
  }

  return {
    world,
    listAll,
    inThread,
    advanceToNext,
    async member({ balance, ...person }: Joiner & { balance?: number } = {}) {
      const member = await join(world, person);
      if (balance) await topUp(world, member, balance);
      return member;
    },
    say: action((as: TestMember, to: To, text: string, requestId?: string) => [
      'sendText',
      { as, requestId, body: { to: addressOf(to), text } },
    ]),
    send: newCard('sendMoney'),
    ask: newCard('requestMoney'),
    act: action(
      (
        as: TestMember,
        act: Exclude<CardAct, 'send_back'>,
        { id }: { id: string },
        body?: object
      ) => [`${act}Card`, { as, params: { id }, body: body ?? { pin: as.pin } }]
    ),
    lookUp: action((as: TestMember, to: To) => ['lookUpRecipient', { as, body: addressOf(to) }]),
    cardOf: action((as: TestMember, { id }: { id: string }) => [
      'readCard',
      { as, params: { id } },
    ]),
    threadOf: action((as: TestMember, message: InThread) => ['readThread', inThread(as, message)]),
    threadsOf: (as: TestMember) => listAll('listThreads', { as }),
    messagesOf: (as: TestMember, message: InThread) =>
      listAll('listMessages', inThread(as, message)),
    historyOf: (as: TestMember) => listAll('listTransactions', { as }),
    noticesOf: (as: TestMember) => listAll('listNotices', { as }),
    walletOf: (as: TestMember) => world.call('readWallet', { as }),
    balanceOf: (as: TestMember) => balanceOf(world, as),
    /** Changes a member as membership or an operator would. */
    alter: ({ id }: TestMember, change: (step: Step, member: Member) => void) =>
      world.services.runner.run({ keys: [], decide: (step) => change(step, step.member(id)) }),
    /** Keeps a kind of job from running on time, as an outage would. */
    delayJobs: (kind: string, days: number) =>
      world.services.driver.query(
        'update jobs set due_at = due_at + make_interval(days => $2) where kind = $1',
        [kind, days]
      ),
    async expectBalancedBooks() {
      expect((await world.services.driver.query(IMBALANCES)).rows).toEqual([]);
    },
  };
}
