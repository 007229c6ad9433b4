export interface OperatorRow {
  name: string;
  passwordHash: string;
}

export interface AuditRow {
  id: string;
  operatorName: string;
  act: string;
  subjectId: string | null;
  memberId: string | null;
  /** What changed. It is shown as it is, so personal facts go in masked. */
  details: string;
  reason: string;
  actedAt: Date;
}

declare module '../platform/database/tables' {
  interface Tables {
    operators: OperatorRow;
    operatorSessions: { fingerprint: string; operatorName: string; expiresAt: Date };
    auditTrail: AuditRow;
  }
}
