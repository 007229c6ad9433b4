import { foldTyped, idField, parsePhone, tidyProse, type Me } from '@wallet/contract';
import { html } from 'hono/html';
import { sql } from 'kysely';

import { readProfile } from '../../membership';
import { alongIndex } from '../../platform/database/along-index';
import { pageById } from '../../platform/database/page-by-id';
import type { Db } from '../../platform/database/tables';
import type { Services } from '../../services';
import type { Desk } from '../desk';
import { form, hiddenFields } from '../html/form';
import type { Page } from '../html/layout';
import { inWords, link, listing, moment, type Columns, type Content } from '../html/parts';

const FOUND: Columns<Me> = {
  Name: ({ id, name }) => link(`/members/${id}`, name),
  Number: ({ phone }) => phone,
  Born: ({ birthDate }) => birthDate,
  Status: ({ status }) => inWords(status),
  Joined: ({ createdAt }) => moment(new Date(createdAt)),
};

/** Whole values only, so that the search walks an index and members cannot be browsed. */
function membersMatching(db: Db, typed: string) {
  const members = db.selectFrom('members').select('id');
  const sought = foldTyped(tidyProse(typed));
  if (idField().required().isValidSync(sought)) return members.where('id', '=', sought);

  const phone = parsePhone(sought);
  if (!phone.ok)
    return members.$call(alongIndex(sql`name_letters(name)`, sql`name_letters(${sought})`));
  // This also finds those who have lost the number, or closed their wallet.
  const holders = db
    .selectFrom('verifiedLines')
    .select('memberId')
    .where('phone', '=', phone.value);
  return members.where(sql<boolean>`id = any(array${holders})`);
}

const searchPage = (sought?: string, results?: Content): Page => ({
  title: 'Find a member',
  content: [
    // Posted, so that the name or number stays out of the address.
    form({
      action: '/members',
      controls: { sought: { label: 'Mobile number, full name or member id' } },
      typed: { sought },
      submit: 'Find',
    }),
    results,
  ],
});

const olderButton = (sought: string, next: string) =>
  html`<form method="post" action="/members?cursor=${next}">
    ${hiddenFields({ sought })}<button>Older</button>
  </form>`;

export function serveSearch(desk: Desk, services: Services): void {
  desk('GET', '/members', () => searchPage());

  desk('POST', '/members', async ({ typed: { sought = '' }, cursor }) => {
    const { items, next } = await pageById(membersMatching(services.db, sought), cursor);
    const found = await Promise.all(items.map(({ id }) => readProfile(services, id)));
    return searchPage(sought, listing('Found', found, FOUND, next && olderButton(sought, next)));
  });
}
