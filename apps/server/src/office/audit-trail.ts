import { newId } from '../platform/ids';
import type { AuditRow } from './tables';

type Deed = Pick<AuditRow, 'operatorName' | 'act'> & Partial<Omit<AuditRow, 'id' | 'actedAt'>>;

/** Write it in the commit of the act itself, so that neither exists without the other. */
export function auditLine(deed: Deed, actedAt: Date): AuditRow {
  const { subjectId = null, memberId = null, details = '', reason = '' } = deed;
  return { ...deed, id: newId(), subjectId, memberId, details, reason, actedAt };
}
