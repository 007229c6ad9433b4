import { after, DAY_MS, MINUTE_MS, type SessionEnding } from '@wallet/contract';

import { changeMember, memberKey, type Changes, type Step } from '../ledger';
import type { Api } from '../platform/http/api';
import { fingerprint } from '../platform/ids';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { changeMembership, type Membership } from './membership';
import type { SessionRow } from './tables';

const SESSION_IDLE_MS = 30 * DAY_MS;
/** Use is noted this coarsely, so that almost no request writes. */
const LAST_SEEN_PRECISION_MS = 10 * MINUTE_MS;

export const holdsSession = (membership: Membership, token: string | undefined): boolean =>
  token !== undefined && fingerprint(token) === membership.sessionFingerprint;

const idleMsAt = (now: Date, { lastSeenAt }: SessionRow) => now.getTime() - lastSeenAt.getTime();

/** Nothing ends a session that idles out, so the membership may still name one that is no use. */
export async function holdsLiveSession(step: Step, membership: Membership, token?: string) {
  if (!token || !holdsSession(membership, token)) return false;
  const session = await step.find('sessions', { fingerprint: fingerprint(token) });
  return session !== undefined && idleMsAt(step.now, session) < SESSION_IDLE_MS;
}

/** The pay code goes with the session, as the phone that showed it may be in other hands. */
export function endSession(changes: Changes, membership: Membership, endedBy: SessionEnding): void {
  if (!membership.sessionFingerprint) return;
  changes.update('sessions', { fingerprint: membership.sessionFingerprint }, { endedBy });
  changeMembership(changes, membership, { sessionFingerprint: null });
  changeMember(changes, membership.member, { payCodeId: null });
  changes.tell(membership.memberId, 'me');
}

export function startSession(changes: Changes, membership: Membership, token: string): void {
  const sessionFingerprint = fingerprint(token);
  endSession(changes, membership, 'login');
  changes.insert('sessions', {
    fingerprint: sessionFingerprint,
    memberId: membership.memberId,
    lastSeenAt: changes.now,
  });
  changeMembership(changes, membership, { sessionFingerprint });
}

export function mountSessions(api: Api, { find, db, clock, runner, sweeper }: Services): void {
  api.guard('session', async ({ bearer }) => {
    const session = bearer && (await find('sessions', { fingerprint: fingerprint(bearer) }));
    if (!session) refuse('unauthorized');
    const { memberId, endedBy } = session;
    const idleMs = idleMsAt(clock.now(), session);
    if (idleMs >= SESSION_IDLE_MS) refuse('unauthorized');
    if (endedBy) refuse('unauthorized', { endedBy });

    if (idleMs >= LAST_SEEN_PRECISION_MS) {
      await runner.run({
        keys: [memberKey(memberId)],
        decide: (step) =>
          step.update('sessions', { fingerprint: session.fingerprint }, { lastSeenAt: step.now }),
      });
    }
    return { memberId };
  });

  sweeper.add((now) =>
    db.deleteFrom('sessions').where('lastSeenAt', '<=', after(now, -SESSION_IDLE_MS)).execute()
  );
}
