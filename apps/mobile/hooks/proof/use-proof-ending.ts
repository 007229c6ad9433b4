import type { Problem, TicketProgress } from '@wallet/contract';
import { useEffect } from 'react';

import { forgetDrafts } from '@/lib/proof-drafts';
import { refresh } from '@/lib/query-client';
import { beginSession, endSession } from '@/lib/session';

/** What the server would answer to this session's next call. */
const CLOSED: Problem = { status: 401, code: 'unauthorized', endedBy: 'closing' };

/** Brings the session into line with an act that has been carried out. */
export function useProofEnding(ticket: TicketProgress | undefined): void {
  useEffect(() => {
    if (ticket?.next !== 'done') return;
    forgetDrafts();
    if (ticket.purpose === 'close') endSession(CLOSED);
    else if (ticket.token) beginSession(ticket.token);
    else void refresh('me');
  }, [ticket]);
}
