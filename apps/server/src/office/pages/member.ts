import { maskName, maskPhone } from '@wallet/contract';

import { readProfile } from '../../membership';
import type { Services } from '../../services';
import { offer } from '../acts/act';
import { aboutMember, LOCK_NAMES, MEMBER_ACTS } from '../acts/members';
import { payOutAndClose } from '../acts/money';
import type { Desk } from '../desk';
import { buttons, card, facts, inWords, link, moment, money } from '../html/parts';
import { MEMBER_RECORDS } from './member-records';

async function maskedFacts(services: Services, memberId: string) {
  const { find } = services;
  const [profile, wallet, membership, consent] = await Promise.all([
    readProfile(services, memberId),
    find('wallets', { memberId }),
    find('memberships', { memberId }),
    find('guardianConsents', { memberId }),
  ]);
  return facts({
    Status: inWords(profile.status),
    Locks: profile.lockReasons.map((reason) => LOCK_NAMES[reason]).join(', '),
    'Wrong PINs in a row': String(profile.pinFailCount),
    'Outgoing money paused until': profile.pausedUntil && moment(new Date(profile.pausedUntil)),
    'Reset permitted from': membership?.permitOpensAt && moment(membership.permitOpensAt),
    'Recorded new name': membership?.recordedName && maskName(membership.recordedName),
    Balance: wallet && money(wallet.balance),
    'Pending top-ups and holds': wallet && money(wallet.reserved),
    Born: profile.birthDate,
    'E-mail': profile.email,
    "Guardian's consent": consent && [
      `${maskName(consent.name)} · ${maskPhone(consent.phone)} · `,
      moment(consent.givenAt),
    ],
    Joined: moment(new Date(profile.createdAt)),
    'Member id': memberId,
  });
}

export function serveMember(desk: Desk, services: Services): void {
  desk('GET', '/members/:id', async ({ id }) => {
    const { row, name } = await aboutMember(services.find, id);
    const [known, ...records] = await Promise.all([
      maskedFacts(services, id),
      ...MEMBER_RECORDS.map(({ show }) => show(services, id)),
    ]);
    const offers = [...MEMBER_ACTS, payOutAndClose].map((act) => offer(act, row));
    return { title: 'Member', content: [card(name, known, buttons(...offers)), records] };
  });

  for (const { slug, show } of MEMBER_RECORDS) {
    desk('GET', `/members/:id/${slug}`, async ({ id, cursor }) => {
      const { name, path } = await aboutMember(services.find, id);
      const back = buttons(link(path, `Back to ${name}`));
      return { title: 'Member', content: [back, await show(services, id, cursor)] };
    });
  }
}
