import { useMutation } from '@tanstack/react-query';
import type { ReportReason } from '@wallet/contract';

import { explain } from '@/lib/explain';
import { flash } from '@/lib/flash';
import { i18n } from '@/lib/i18n';
import { refresh } from '@/lib/query-client';
import { blockThread, reportThread, unblockThread } from '@/services/chat.service';

/** Blocking and reporting the other person of a thread. */
export function useSafety(threadId: string, onDone?: () => void) {
  const { mutate, isPending, error } = useMutation({
    async mutationFn(act: () => Promise<unknown>) {
      await act();
      await refresh('thread', threadId);
    },
    onSuccess: onDone,
  });
  return {
    busy: isPending,
    error: error && explain(error),
    block: () => mutate(() => blockThread(threadId)),
    unblock: () => mutate(() => unblockThread(threadId)),
    report: (reason: ReportReason) =>
      mutate(async () => {
        await reportThread(threadId, reason);
        flash(i18n.t('chat.safety.reported'));
      }),
  };
}
