import { maskEmail, maskName, maskPhone, routes, type Me } from '@wallet/contract';

import { changeMember, statusOf } from '../ledger';
import type { Api } from '../platform/http/api';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';

/** The masked profile, for the member and for operators alike. */
export async function readProfile(
  { find, clock, settings }: Services,
  memberId: string
): Promise<Me> {
  const [member, membership] = await Promise.all([
    find('members', { id: memberId }),
    find('memberships', { memberId }),
  ]);
  if (!member || !membership) refuse('not_found');
  const { phone, pausedUntil } = member;
  return {
    id: memberId,
    status: statusOf(member),
    name: maskName(member.name),
    birthDate: `${membership.birthDate.slice(0, 4)}-**-**`,
    phone: phone && maskPhone(phone),
    email: maskEmail(membership.email),
    lockReasons: member.lockReasons,
    pinFailCount: member.pinFailCount,
    pausedUntil: pausedUntil && pausedUntil > clock.now() ? pausedUntil.toISOString() : null,
    language: member.language,
    supportPhone: settings.supportPhone,
    createdAt: membership.createdAt.toISOString(),
  };
}

export function mountProfile(api: Api, services: Services): void {
  api.handle(routes.readMe, ({ caller }) => readProfile(services, caller.memberId));

  api.handle(routes.setLanguage, (call) =>
    services.act(call, {
      decide(step, member) {
        changeMember(step, member, { language: call.body.language });
        step.tell(member.id, 'me');
      },
    })
  );

  api.handle(routes.readSupport, () => ({ supportPhone: services.settings.supportPhone }));
}
