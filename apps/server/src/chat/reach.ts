import type { Addressee, Phone } from '@wallet/contract';

import { reachMember } from '../identity';
import { memberKey, numberKey, type Key, type Member, type MemberCall, type Step } from '../ledger';
import { refuse, refuseField } from '../platform/refusal';
import type { Services } from '../services';
import { countNewNumbers } from './new-numbers';
import {
  pairOfMembers,
  pairOfNumber,
  pairOfThread,
  peerKeys,
  requireDeliverable,
  type Pair,
} from './pairs';

/** Whom an addressee stood for before any lock was taken. It only saves the command a restart. */
interface Guess {
  to: { phone: Phone } | { phone?: undefined; threadId: string };
  peerId: string | null | undefined;
  keys: Key[];
}

/** Runs a member's act on their thread with one person, which may have no message yet. */
export async function actToward<Result>(
  services: Services,
  call: MemberCall,
  to: Addressee,
  decide: (step: Step, pair: Pair) => Result | Promise<Result>
): Promise<Result> {
  const guess = await guessPeer(services, call.caller.memberId, to);
  return services.act(call, {
    keys: guess.keys,
    async decide(step, member) {
      const { pair, newPhones } = await reach(step, member, guess);
      await countNewNumbers(step, member.id, newPhones);
      return decide(step, pair);
    },
  });
}

/** The same for the `participants` of a body. A refusal names the field of the person at fault. */
export async function actTowardParticipants<Result>(
  services: Services,
  call: MemberCall & { body: { participants: Addressee[] } },
  decide: (step: Step, pairs: Pair[]) => Result
): Promise<Result> {
  const guesses = await Promise.all(
    call.body.participants.map((to) => guessPeer(services, call.caller.memberId, to))
  );
  return services.act(call, {
    keys: guesses.flatMap(({ keys }) => keys),
    async decide(step, member) {
      const reached = [];
      for (const [at, guess] of guesses.entries()) {
        const field = `participants[${at}]`;
        reached.push({ field, ...(await reach(step, member, guess, field)) });
      }
      const newPhones = reached.flatMap((person) => person.newPhones);
      await countNewNumbers(step, member.id, newPhones);

      const seen = new Set<string | null>();
      for (const { field, pair } of reached) {
        const person = pair.own.peerId ?? pair.own.waitingPhone;
        if (seen.has(person)) refuseField(field, 'duplicate_person');
        seen.add(person);
        requireDeliverable(step, pair, { field });
      }
      const pairs = reached.map(({ pair }) => pair);
      return decide(step, pairs);
    },
  });
}

async function guessPeer(services: Services, ownerId: string, to: Addressee): Promise<Guess> {
  const { phone, threadId } = to;
  if (threadId) {
    const side = await services.find('threadSides', { threadId, ownerId });
    return { to: { threadId }, peerId: side?.peerId, keys: peerKeys(side) };
  }
  if (!phone) throw new Error('An addressee is a number or a thread');
  const peerId = (await reachMember(services, phone))?.id;
  return { to: { phone }, peerId, keys: [peerId ? memberKey(peerId) : numberKey(phone)] };
}

async function reach(step: Step, member: Member, guess: Guess, field?: string) {
  const { own, peer } = await confirm(step, member.id, guess);
  const isOwnNumber = own.waitingPhone !== null && own.waitingPhone === member.phone;
  if (own.peerId === member.id || isOwnNumber) refuse('to_self', { field });

  const { phone } = guess.to;
  const newPhones = phone && phone !== own.typedPhone ? [phone] : [];
  own.typedPhone = phone ?? own.typedPhone;
  return { pair: { own, peer }, newPhones };
}

/** A thread between two members stays theirs, but a number may have changed hands meanwhile. */
function confirm(step: Step, ownerId: string, { to, peerId }: Guess): Promise<Pair> {
  if (peerId && (!to.phone || step.member(peerId).phone === to.phone)) {
    return pairOfMembers(step, ownerId, peerId);
  }
  return to.phone === undefined
    ? pairOfThread(step, ownerId, to.threadId)
    : pairOfNumber(step, ownerId, to.phone);
}
