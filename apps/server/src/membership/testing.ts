import { atOnce, freshPhone, type World } from '@wallet/testkit';

import type { Member, Step } from '../ledger';

export * from '../identity/testing';

export const CHOICES = { newPassword: 'another1357', newPin: '739182', email: 'new@example.com' };
export const WRONG_PASSWORD = 'guess12345';
export const WRONG_PIN = '905172';

export const spendPinTries = (world: World, member: { token: string }) =>
  atOnce(5, () => world.refusal('issuePayToken', { as: member, body: { pin: WRONG_PIN } }));

/** Runs one of the acts that the back office calls. */
export const asOperator = <Details extends unknown[]>(
  { services }: World,
  act: (step: Step, member: Member, ...details: Details) => Promise<void>,
  { id }: { id: string },
  ...details: Details
) => services.runner.run({ keys: [], decide: (step) => act(step, step.member(id), ...details) });

/** Tries to send money out of a wallet. */
export const sendAway = (world: World, { token, pin }: { token?: string; pin: string }) =>
  world.send('sendMoney', { as: token, body: { to: { phone: freshPhone() }, amount: 1000, pin } });
