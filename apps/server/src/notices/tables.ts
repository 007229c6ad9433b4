import type { NoticeKind, RefusalCode, Won } from '@wallet/contract';

export interface NewNotice {
  kind: NoticeKind;
  amount: Won;
  /** The top-up's transaction, the card's thread, or the allowance. */
  subjectId: string;
  /** What an allowance's run was refused with. */
  cause?: RefusalCode | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    notices: Required<NewNotice> & { memberId: string; id: string; createdAt: Date };
    noticeMarks: { memberId: string; readThroughId: string };
  }
}
