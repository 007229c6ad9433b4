import { maskPhone, type List } from '@wallet/contract';

import { pageOfHistory } from '../../history';
import { pageById } from '../../platform/database/page-by-id';
import type { Services } from '../../services';
import { offer } from '../acts/act';
import { reverseTopupAct } from '../acts/money';
import {
  buttons,
  idTail,
  inWords,
  link,
  listing,
  memberLink,
  moment,
  money,
  type Columns,
} from '../html/parts';
import { AUDIT_COLUMNS } from './audit-trail';

type Reader<Item> = (services: Services, memberId: string, cursor?: string) => Promise<List<Item>>;

/** A list on a member's page, whose older rows are on a page of their own under `slug`. */
const record = <Item>(slug: string, title: string, read: Reader<Item>, columns: Columns<Item>) => ({
  slug,
  async show(services: Services, memberId: string, cursor?: string) {
    const { items, next } = await read(services, memberId, cursor);
    const older = next && link(`/members/${memberId}/${slug}?cursor=${next}`, `Older ${slug}`);
    return listing(title, items, columns, buttons(older));
  },
});

export const MEMBER_RECORDS = [
  record('history', 'History', (services, id, cursor) => pageOfHistory(services, id, { cursor }), {
    When: ({ createdAt }) => moment(createdAt),
    Type: ({ type }) => inWords(type),
    Amount: ({ amount }) => money(amount),
    Status: ({ status }) => inWords(status),
    // A member names their own cards, perhaps after themselves, so only the last digits are shown.
    With: ({ type, label, counterpartyId }) =>
      type === 'topup'
        ? `**** ${label?.slice(-4)}`
        : (label ?? memberLink({ memberId: counterpartyId })),
    Id: ({ id }) => idTail(id),
    Act: (line) => offer(reverseTopupAct, line),
  }),

  record(
    'checks',
    'Checks with the carrier',
    ({ db }, id, cursor) =>
      pageById(db.selectFrom('lineChecks').selectAll().where('memberId', '=', id), cursor),
    {
      When: ({ checkedAt }) => moment(checkedAt),
      Number: ({ phone }) => maskPhone(phone),
      For: ({ purpose }) => inWords(purpose),
      Question: ({ question }) => inWords(question),
      Carrier: ({ carrier }) => carrier,
      Result: ({ result }) => inWords(result),
      Consent: ({ consentVersion }) => consentVersion,
    }
  ),

  record(
    'changes',
    'Locks and security changes',
    ({ db }, id, cursor) =>
      pageById(db.selectFrom('securityEvents').selectAll().where('memberId', '=', id), cursor),
    { When: ({ createdAt }) => moment(createdAt), Change: ({ kind }) => inWords(kind) }
  ),

  record(
    'acts',
    "Operators' acts",
    ({ db }, id, cursor) =>
      pageById(db.selectFrom('auditTrail').selectAll().where('memberId', '=', id), cursor),
    AUDIT_COLUMNS
  ),
];
