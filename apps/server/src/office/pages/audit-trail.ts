import { pageById } from '../../platform/database/page-by-id';
import type { Services } from '../../services';
import type { Desk } from '../desk';
import { inWords, listing, memberLink, moment, olderLink, type Columns } from '../html/parts';
import type { AuditRow } from '../tables';

export const AUDIT_COLUMNS: Columns<AuditRow> = {
  When: ({ actedAt }) => moment(actedAt),
  Operator: ({ operatorName }) => operatorName,
  Act: ({ act }) => inWords(act),
  Details: ({ details }) => details,
  Reason: ({ reason }) => reason,
};

export function serveAuditTrail(desk: Desk, { db }: Services): void {
  desk('GET', '/audit', async ({ cursor }) => {
    const { items, next } = await pageById(db.selectFrom('auditTrail').selectAll(), cursor);
    const columns = { ...AUDIT_COLUMNS, Member: memberLink };
    return { title: 'Audit trail', content: listing('Every act', items, columns, olderLink(next)) };
  });
}
