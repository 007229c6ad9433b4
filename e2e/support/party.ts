import { formatPhone, type Phone } from '@wallet/contract';

import type { App } from './app';

/** On the form of a split or a draw, adds these people by their numbers. */
export async function chooseParty(app: App, people: { phone: Phone }[]) {
  await app.button(app.t('split.party.choose')).click();
  for (const { phone } of people) {
    await app.field(app.t('chat.people.number')).fill(phone);
    await app
      .sheet()
      .getByRole('checkbox', { name: formatPhone(phone) })
      .click();
  }
  await app.inspect('party');
  await app.button(app.t('common.done')).click();
}
