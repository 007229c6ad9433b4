import { pageById } from '../../platform/database/page-by-id';
import type { CaseRow } from '../../platform/cases';
import type { Services } from '../../services';
import { offer } from '../acts/act';
import { closeCase } from '../acts/cases';
import type { Desk } from '../desk';
import { buttons, card, facts, inWords, memberLink, moment, olderLink } from '../html/parts';

function caseCard(open: CaseRow) {
  const details = Object.entries(open.details).map(
    ([name, fact]) => [inWords(name), String(fact)] as const
  );
  return card(
    inWords(open.kind),
    facts({
      Opened: moment(open.openedAt),
      Member: memberLink(open),
      ...Object.fromEntries(details),
    }),
    buttons(offer(closeCase, open))
  );
}

export function serveCases(desk: Desk, { db }: Services): void {
  desk('GET', '/cases', async ({ cursor }) => {
    const open = db.selectFrom('cases').selectAll().where('closedAt', 'is', null);
    const { items, next } = await pageById(open, cursor);
    const cards = items.length > 0 ? items.map(caseCard) : card('No case is open.');
    return { title: 'Cases', content: [cards, olderLink(next)] };
  });
}
