import { sql } from 'kysely';

import type { CaseRow } from '../../platform/cases';
import { PAGE_QUERY_ROWS, toPage } from '../../platform/database/paging';
import type { Db } from '../../platform/database/tables';
import type { Services } from '../../services';
import { offer } from '../acts/act';
import { closeCase } from '../acts/cases';
import type { Desk } from '../desk';
import { buttons, card, facts, inWords, memberLink, moment, olderLink } from '../html/parts';

/** Some cases have derived ids, so they are ordered by the time of opening. */
async function pageOfOpenCases(db: Db, cursor: string | undefined) {
  const isOlder = sql<boolean>`(opened_at, id) < ((select opened_at from cases where id = ${cursor}), ${cursor})`;
  const found = await db
    .selectFrom('cases')
    .selectAll()
    .where('closedAt', 'is', null)
    .$if(cursor !== undefined, (query) => query.where(isOlder))
    .orderBy('openedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_ROWS)
    .execute();
  return toPage(found, ({ id }) => id);
}

function caseCard(open: CaseRow) {
  const { reporterId = '', ...rest } = open.details;
  const details = Object.entries(rest).map(
    ([name, fact]) => [inWords(name), String(fact)] as const
  );
  const known = facts({
    Opened: moment(open.openedAt),
    About: memberLink(open),
    Reporter: memberLink({ memberId: String(reporterId) }),
    ...Object.fromEntries(details),
  });
  return card(inWords(open.kind), known, buttons(offer(closeCase, open)));
}

export function serveCases(desk: Desk, { db }: Services): void {
  desk('GET', '/cases', async ({ cursor }) => {
    const { items, next } = await pageOfOpenCases(db, cursor);
    const cards = items.length > 0 ? items.map(caseCard) : card('No case is open');
    return { title: 'Cases', content: [cards, olderLink(next)] };
  });
}
