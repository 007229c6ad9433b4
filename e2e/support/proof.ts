import { expect } from '@playwright/test';
import type { Purpose } from '@wallet/contract';
import type { TestLine, TestMember } from '@wallet/testkit';

import type { StopName } from '../../apps/mobile/lib/proof-stops';
import type { App } from './app';
import type { Product } from './product';

export const CHOSEN = { password: 'pouch1357', pin: '582046', email: 'joiner@example.com' };

/** Answers the questions of joining, recovery and security changes. */
export function proofSteps(app: App, { sandbox }: Product) {
  const { t } = app;
  const next = () => app.button(t('common.next')).click();
  const codeField = app.field(t('membership.code.label'));

  const steps = {
    next,
    codeField,
    nameField: app.field(t('membership.person.name')).or(app.field(t('membership.person.newName'))),
    consent: app.page.getByRole('checkbox', { name: t('membership.consent.label') }),

    async fillPerson({ name, birthDate, phone }: Record<keyof TestLine, string>, former?: string) {
      await steps.nameField.fill(name);
      await app.field(t('membership.person.birthDate')).fill(birthDate);
      await app.field(t(`membership.person.${former ? 'newPhone' : 'phone'}`)).fill(phone);
      if (former) await app.field(t('membership.person.formerPhone')).fill(former);
    },

    async person(line: Record<keyof TestLine, string>, formerPhone?: string) {
      await steps.fillPerson(line, formerPhone);
      await steps.consent.check();
      await next();
    },

    /** The code that the screen is waiting for. */
    async awaitedCode({ phone }: TestLine) {
      await expect(codeField).toBeVisible();
      return sandbox.latestCode(phone);
    },

    code: async (line: TestLine) => codeField.fill(await steps.awaitedCode(line)),

    async line(line: TestLine, formerPhone?: string) {
      await steps.person(line, formerPhone);
      await steps.code(line);
    },

    async password(password: string) {
      await app.field(t('membership.password.label')).fill(password);
      await next();
    },

    async newPassword(password = CHOSEN.password) {
      await app.field(t('membership.newPassword.repeat')).fill(password);
      await steps.password(password);
    },

    async newPin(pin = CHOSEN.pin, repeated = pin) {
      await expect(app.text(t('membership.newPin.label'))).toBeVisible();
      await app.enterPin(pin);
      await app.enterPin(repeated);
    },

    async finishJoining() {
      await steps.newPassword();
      await steps.newPin();
      await app.field(t('membership.email.label')).fill(CHOSEN.email);
      await app.button(t('membership.email.first.submit')).click();
    },

    async fillLogin({ phone, password }: Pick<TestMember, 'phone' | 'password'>) {
      await app.field(t('membership.password.label')).fill(password);
      await app.field(t('membership.person.phone')).fill(phone);
    },

    /** From Welcome. */
    async logIn(member: Pick<TestMember, 'phone' | 'password'>) {
      await app.button(t('membership.login.title')).click();
      await steps.fillLogin(member);
      await app.button(t('membership.login.title')).click();
    },

    async expectStop(name: StopName) {
      await expect(app.heading(t(`membership.stops.${name}.heading`))).toBeVisible();
      await app.inspect(`stop-${name}`);
    },

    /** Sees the act's result, and leaves it. */
    async finish(purpose: Exclude<Purpose, 'join' | 'close'>) {
      await expect(app.heading(t(`membership.acts.${purpose}.done.heading`))).toBeVisible();
      await app.button(t('common.done')).click();
    },

    expectBalance: (amount: number) =>
      expect(app.page.getByTestId('balance').filter({ visible: true })).toHaveText(app.won(amount)),
  };
  return steps;
}
