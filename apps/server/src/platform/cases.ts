import { newId } from './ids';

/** Something that needs a support operator's eye. */
export interface CaseRow {
  id: string;
  kind: 'stuck_job' | 'late_topup' | 'report' | 'line_dispute';
  memberId: string | null;
  /** Facts for the operator. They are shown as they are, so personal ones go in masked. */
  details: Record<string, string | number>;
  openedAt: Date;
  closedAt: Date | null;
}

declare module './database/tables' {
  interface Tables {
    cases: CaseRow;
  }
}

export const newCase = (
  facts: Pick<CaseRow, 'kind' | 'memberId' | 'details'>,
  now: Date
): CaseRow => ({ id: newId(), ...facts, openedAt: now, closedAt: null });
